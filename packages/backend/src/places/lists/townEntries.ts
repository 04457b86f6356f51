import { number2kanji } from "@geolonia/japanese-numeral";
import type { Names, Point } from "@sorosoro/contract";
import { remember } from "../../core/remember";
import { romanise, toHiragana } from "../../core/romanise";
import type { IndexEntry } from "../indexEntry";
import { Trait } from "../keys/placeWords";
import { numberInKana } from "../keys/soundKey";
import { mostCentral } from "../../core/mostCentral";
import { PROMINENCE, type Prominence } from "../ranking";
import { titleCase, type TownRow } from "./townRow";

/** A town (大字 or 町) with what the list has of its parts. */
export interface Town {
  municipality: number;
  names: Names;
  position?: Point;
  chomes: { written: string; number: number; position: Point }[];
  hamlets: { name: string; position: Point }[];
}

/** Sakai has 丁 where everywhere else has 丁目. */
const CHOME = /(?<=.)((?:[二三四五六七八九]?十)?[一二三四五六七八九]|[二三四五六七八九]?十)丁目?$/;
const CHOME_NUMBERS = Array.from({ length: 100 }, (_, number) => number2kanji(number));
const NO_TOWN = "（大字なし）";
/** Merged municipalities live on in their towns' names: 氷上町成松 is known as 成松. */
const FORMER_MUNICIPALITY = /^.{2,}?[町村区](?=.{2})/;
const MAX_BORROWED_READINGS = 2;

function withoutAza(name: string): string {
  return name.replace(/^[大小]?字(?=.)/, "");
}

function namesOf(ja: string, row: TownRow): Names {
  const aza = /^[大小]?字/.test(row.大字町丁目名);
  const withoutExtras = (reading: string): string =>
    (aza ? reading.replace(/^(?:オオ)?アザ|^O?AZA ?/, "") : reading).replace(/(?:^|\s+)\d+$/, "");
  const kana = toHiragana(withoutExtras(row.大字町丁目名カナ));
  const en = titleCase(withoutExtras(row.大字町丁目名ローマ字)) || romanise(kana);
  const spoken = kana.replace(/\d{1,4}/g, (digits) => numberInKana(Number(digits)));
  return { ja, kana: spoken || undefined, en: en || undefined };
}

export function addTownRow(towns: Map<string, Town>, row: TownRow, position: Point): void {
  const [name, hamlet] = [row.大字町丁目名, row["小字・通称名"]]
    .filter((part) => part !== NO_TOWN)
    .map(withoutAza);
  if (!name) return;
  const chome = CHOME.exec(name);
  const ja = name.slice(0, chome?.index);
  const id = `${row.市区町村コード}:${ja}`;
  const town = remember(towns, id, () => ({
    municipality: row.市区町村コード,
    names: { ja },
    chomes: [],
    hamlets: [],
  }));
  if (!town.names.kana) town.names = namesOf(ja, row);

  if (hamlet) town.hamlets.push({ position, name: (chome?.[0] ?? "") + hamlet });
  else if (chome)
    town.chomes.push({ position, written: chome[0], number: CHOME_NUMBERS.indexOf(chome[1]) });
  else town.position = position;
}

function chomeNames({ ja, kana, en }: Names, written: string, number: number): Names {
  const counted = numberInKana(number).replace(/(?<=い|は)ち$|(?<=じゅ)う$/, "っ");
  return {
    ja: ja + written,
    kana: kana && kana + counted + (written.endsWith("目") ? "ちょうめ" : "ちょう"),
    en: en && `${en} ${number}-chome`,
  };
}

function entriesOf(town: Town, borrowed: readonly string[]): IndexEntry[] {
  const { municipality, names, chomes, hamlets } = town;
  const entry = (own: Names, { lat, lon }: Point, prominence: Prominence): IndexEntry => ({
    record: { id: `town:${municipality}:${own.ja}`, sort: "town", names: own, lat, lon },
    prominence,
    traits: Trait.town,
    municipality,
  });
  const shortNames = [
    names.ja.replace(FORMER_MUNICIPALITY, ""),
    names.en?.replace(/^\S+ (?=\D)/, ""),
  ].filter((name): name is string => name !== undefined && name !== names.ja && name !== names.en);
  const inChome = (list: readonly string[], number: number): string[] =>
    list.map((name) => `${name}${number}${/\p{sc=Han}/u.test(name) ? "丁目" : "chome"}`);
  return [
    {
      ...entry(
        names,
        town.position ?? mostCentral([...chomes, ...hamlets].map((part) => part.position)),
        PROMINENCE.town,
      ),
      otherNames: [...borrowed],
      endings: shortNames,
    },
    ...chomes.map((chome) => ({
      ...entry(chomeNames(names, chome.written, chome.number), chome.position, PROMINENCE.chome),
      otherNames: inChome(borrowed, chome.number),
      endings: inChome(shortNames, chome.number),
    })),
    ...hamlets.map((hamlet) => ({
      ...entry({ ja: names.ja + hamlet.name }, hamlet.position, PROMINENCE.hamlet),
      endings: [hamlet.name],
    })),
  ];
}

/**
 * One town in seven has no reading. It is found by those of towns that are written the same way,
 * but not shown with them, since the same kanji may be read otherwise.
 */
export function townEntries(towns: ReadonlyMap<string, Town>): IndexEntry[] {
  const readings = new Map<string, Set<string>>();
  for (const { names } of towns.values()) {
    if (names.en) remember(readings, names.ja, () => new Set()).add(names.en);
  }
  return [...towns.values()].flatMap((town) => {
    const borrowed = town.names.en ? [] : [...(readings.get(town.names.ja) ?? [])];
    return entriesOf(town, borrowed.slice(0, MAX_BORROWED_READINGS));
  });
}
