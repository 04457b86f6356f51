import type { Day } from "@sorosoro/contract";
import type { Transaction } from "sequelize";
import type { Database } from "../core/database";
import { remember } from "../core/remember";
import type { DayServices, Edition, LoadedEdition } from "./edition";
import { findEditions, readPackedEdition, type StoredEdition } from "./editionRepository";
import { feedModels, type OverlapRow } from "./models";
import { type PackedEdition, unpackEdition } from "./packedEdition";
import { servicesOf } from "./serviceDays";
import { isInForce, isNewer } from "./succession";

/** An edition with its ties to the others. */
interface Member extends StoredEdition {
  edition: Edition;
  /** The editions of its timetable, in any feed, itself among them. */
  rivals: Set<Member>;
  /** Its lines that an otherwise different feed publishes too. */
  sharedLines: { own: number[]; other: Member; theirs: number[] }[];
}

function runsAnyOf(member: Member, lines: number[], day: Day): boolean {
  if (!isInForce(member, member.rivals, day)) return false;
  const { running } = servicesOf(member.edition, day);
  return member.edition.patterns.some(
    ({ line, services }) => lines.includes(line) && services.some((service) => running[service]),
  );
}

function servicesOn(member: Member, day: Day): DayServices | undefined {
  if (!isInForce(member, member.rivals, day)) return undefined;
  const services = servicesOf(member.edition, day);
  const replaced = member.sharedLines
    .filter(({ other, theirs }) => isNewer(other, member) && runsAnyOf(other, theirs, day))
    .flatMap(({ own }) => own);
  return replaced.length > 0 ? { ...services, replacedLines: new Set(replaced) } : services;
}

/** An id alone is not enough: a restored backup may have another timetable under it. */
function keyOf({ id, digest }: StoredEdition): string {
  return `${id} ${digest}`;
}

function tieTogether(members: Member[], overlaps: OverlapRow[]): void {
  const feeds = new Map<string, Member[]>();
  for (const member of members) remember(feeds, member.feedId, (): Member[] => []).push(member);
  for (const member of members) member.rivals = new Set(feeds.get(member.feedId));

  const byId = Object.fromEntries(members.map((member) => [member.id, member]));
  for (const { editionId, otherId, lines } of overlaps) {
    const [first, second] = [byId[editionId], byId[otherId]];
    if (!lines) {
      first.rivals.add(second);
      second.rivals.add(first);
    }
    for (const [ofFirst, ofSecond] of lines ?? []) {
      first.sharedLines.push({ own: ofFirst, other: second, theirs: ofSecond });
      second.sharedLines.push({ own: ofSecond, other: first, theirs: ofFirst });
    }
  }
}

function loadedEdition(member: Member): LoadedEdition {
  return {
    key: keyOf(member),
    feedId: member.feedId,
    sameTimetable: [...new Set([...member.rivals].map(({ feedId }) => feedId))],
    edition: member.edition,
    servicesOn: (day) => servicesOn(member, day),
  };
}

/**
 * Every stored edition, in the order of import. Only those that `previous` lacks are read. If
 * imports may be running, the transaction must be `REPEATABLE READ`.
 */
export async function loadEditions(
  database: Database,
  transaction?: Transaction,
  previous: readonly LoadedEdition[] = [],
): Promise<LoadedEdition[]> {
  const stored = await findEditions(database, transaction);
  const overlaps = await feedModels(database).overlaps.findAll({ transaction });

  const held = new Map(previous.map(({ key, edition }) => [key, edition]));
  const unread = stored.filter((each) => !held.has(keyOf(each)));
  const read = async (index: number): Promise<PackedEdition | undefined> =>
    unread[index] && readPackedEdition(database, transaction, unread[index].id);
  // Each is unpacked while the next is on its way.
  for (let index = 0, packed = await read(0); packed; index++) {
    const [edition, next] = await Promise.all([unpackEdition(packed), read(index + 1)]);
    held.set(keyOf(unread[index]), edition);
    packed = next;
  }

  const members = stored.map((each): Member => {
    const edition = held.get(keyOf(each)) as Edition;
    return { ...each, edition, rivals: new Set(), sharedLines: [] };
  });
  tieTogether(
    members,
    overlaps.map((row) => row.dataValues),
  );
  return members.map(loadedEdition);
}
