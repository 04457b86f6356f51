import { createHash } from "node:crypto";
import { type Day, DAY_MS, formatDay, type Instant, japanDay } from "@sorosoro/contract";
import { Op, type Transaction } from "sequelize";
import { copyRows } from "../core/copyRows";
import type { Database } from "../core/database";
import { markDataChanged } from "../core/dataRevision";
import { indexStops } from "../places/indexStops";
import type { Edition } from "./edition";
import {
  changeEditions,
  findEditions,
  readPackedEdition,
  type StoredEdition,
} from "./editionRepository";
import { squaresOf, summaryOf } from "./editionSummary";
import { chooseFeedId } from "./feedId";
import { feedModels } from "./models";
import { packEdition, unpackEdition } from "./packedEdition";
import type { FeedContent } from "./readFeed";
import { type Likeness, likenessOf } from "./sameTimetable";
import { isSupersededBy } from "./succession";

/** The feed's very id, or a name that gets a number if an unrelated feed has it. */
export type FeedChoice = { feedId: string } | { name: string };

export interface StoreReport extends StoredEdition {
  /** `replaced`: it took the place of an edition that began on the same day. */
  outcome: "added" | "replaced" | "unchanged";
  /** Other feeds in which a new edition's timetable was found. */
  sameTimetable: string[];
  /** The day on which a later edition of its feed begins, if that is before its own end. */
  yieldsOn?: Day;
}

type Neighbour = StoredEdition & Likeness;

/** How long an edition is kept after it was superseded, and after it was imported. */
const KEPT_DAYS = 30;

async function findNeighbours(
  database: Database,
  transaction: Transaction,
  edition: Edition,
  squares: number[],
): Promise<Neighbour[]> {
  const likenessTo = likenessOf(edition);
  const neighbours: Neighbour[] = [];
  const nearby = await findEditions(database, transaction, { squares: { [Op.overlap]: squares } });
  for (const near of nearby) {
    const other = await unpackEdition(await readPackedEdition(database, transaction, near.id));
    neighbours.push({ ...near, ...likenessTo(other) });
  }
  return neighbours;
}

function longSuperseded(editions: StoredEdition[], now: Instant): StoredEdition[] {
  const then = now - KEPT_DAYS * DAY_MS;
  return editions.filter(
    (edition) =>
      edition.importedAt.getTime() < then &&
      editions.some((other) => isSupersededBy(edition, other, japanDay(then))),
  );
}

/** Stores a feed's content as an edition, wholly or not at all. */
export async function storeEdition(
  database: Database,
  content: FeedContent,
  choice: FeedChoice,
  now: Instant = Date.now(),
): Promise<StoreReport> {
  const { feeds, editions, overlaps } = feedModels(database);
  const { edition } = content;
  const { firstDay, lastDay } = edition;
  const summary = summaryOf(content);
  const squares = squaresOf(edition.poles);
  const { format, records, numbers } = await packEdition(edition);
  const hash = createHash("sha256").update(records).update(numbers);
  const digest = hash.update(JSON.stringify(summary)).digest("base64url");

  return changeEditions(database, async (transaction) => {
    const drop = (some: StoredEdition[]): Promise<number> =>
      editions.destroy({ where: { id: some.map(({ id }) => id) }, transaction });

    const neighbours = await findNeighbours(database, transaction, edition, squares);
    const feedsThatAre = (likeness: "same" | "similar"): string[] => [
      ...new Set(neighbours.filter((other) => other[likeness]).map((other) => other.feedId)),
    ];
    const feedId =
      "feedId" in choice
        ? choice.feedId
        : await chooseFeedId(database, transaction, choice.name, summary, feedsThatAre("similar"));
    const siblings = await findEditions(database, transaction, { feedId });
    const others = {
      sameTimetable: feedsThatAre("same").filter((other) => other !== feedId),
      yieldsOn: siblings
        .map((sibling) => sibling.firstDay)
        .sort((a, b) => a - b)
        .find((day) => firstDay < day && day <= lastDay),
    };
    const replaced = siblings.find((sibling) => sibling.firstDay === firstDay);
    if (replaced?.digest === digest) return { ...replaced, outcome: "unchanged", ...others };

    if (replaced) await drop([replaced]);
    await feeds.upsert({ id: feedId }, { transaction });
    const facts = { feedId, importedAt: new Date(now), digest, summary };
    const days = { firstDay: formatDay(firstDay), lastDay: formatDay(lastDay) };
    const { id } = (await editions.create({ ...facts, ...days, squares }, { transaction }))
      .dataValues;
    const columns = ["edition_id", "format", "records", "numbers"];
    await copyRows(transaction, "edition_contents", columns, [[id, format, records, numbers]]);
    await overlaps.bulkCreate(
      neighbours
        .filter((other) => other.feedId !== feedId && (other.same || other.sharedLines.length > 0))
        .map((other) => ({
          editionId: id,
          otherId: other.id,
          lines: other.same ? null : other.sharedLines,
        })),
      { transaction },
    );
    await indexStops(database, transaction, { id, feedId }, edition);

    const stored = { ...facts, id, firstDay, lastDay };
    await drop(longSuperseded([...siblings.filter((each) => each !== replaced), stored], now));
    await markDataChanged(database, transaction);
    return { ...stored, outcome: replaced ? "replaced" : "added", ...others };
  });
}
