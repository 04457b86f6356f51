import { toHiragana } from "../../core/romanise";
import { isLatin, nameKeys } from "../keys/nameKeys";
import { LISTED_TRAITS, PLACE_WORDS, type PlaceWord, Trait, traitKey } from "../keys/placeWords";
import { soundKey } from "../keys/soundKey";
import { DOUBT, MATCH_SCORE, WRITTEN_AS_ADDRESS_BONUS } from "../ranking";
import { cutsOf, isUnmarked, type Reading } from "./areaReadings";
import { trimBreaks } from "./cleanQuery";
import type { Gazetteer } from "./gazetteer";
import type { Probe } from "./probe";

interface Split {
  stem: string;
  word: PlaceWord;
}

/** A railway or a line before a station's name: JR熊本駅, 山手線 渋谷, Toei Mita. */
const RAILWAY =
  /^(?:.{2,12}線|.{2,20} line |jr(?:北海道|東日本|東海|西日本|四国|九州)?|(?:東京|大阪)?メトロ|.{0,6}(?:地下鉄|電鉄|鉄道|市電)|都営|都電|東急|京王|小田急|西武|東武|京成|京急|相鉄|名鉄|近鉄|阪急|阪神|京阪|南海|西鉄|(?:tokyo metro|metro|subway|toei|tokyu|keio|odakyu|seibu|tobu|keisei|keikyu|sotetsu|meitetsu|kintetsu|hankyu|hanshin|keihan|nankai|nishitetsu) )/;

/** The front or an exit of a station, after its name: 大阪駅前, Sendai Station West Exit. */
const STATION_SIDE = /(?<=.)(?:駅|えき|[ -]?eki| station)[ -]?(?:前|まえ|mae|.{1,4}口|.+ exit)$/;

/** The letter after these decides how they are folded: shim-bashi, hat-chobori, med-ical. */
const UNFINISHED: Record<string, string> = { m: "n", t: "ch", d: "j", z: "j" };

const WORDS = new Map(
  PLACE_WORDS.flatMap((word) =>
    [...word.written, ...word.spelt, ...word.others].map((typed) => [toHiragana(typed), word]),
  ),
);

/** The keys that a name may begin with, when this much of it has been typed. */
function beginnings(name: string): string[] {
  const keys = nameKeys(name);
  if (/[きしちにひみりぎじびぴ]$/.test(toHiragana(name))) {
    // とうき is on the way to とうきょう, whose key has no "ki".
    return [...keys, soundKey(`${name}ょ`).slice(0, -1)].filter(Boolean);
  }
  const folded = UNFINISHED[name.slice(-1)];
  return folded && isLatin(name) ? keys.flatMap((key) => [key, key.slice(0, -1) + folded]) : keys;
}

function lookUp(names: string[], reading: Reading, traits: number): [exact: Probe, prefix: Probe] {
  const { area, doubt } = reading;
  // Within an area, the index is read until enough keys fit: for a letter or two, most of it.
  const tooShort = area ? /^[a-z]{1,2}$/ : /^$/;
  const begun = isUnmarked(reading)
    ? []
    : names.flatMap(beginnings).filter((key) => !tooShort.test(key));
  return [
    {
      keys: names.flatMap(nameKeys),
      prefix: false,
      area,
      traits,
      score: MATCH_SCORE.exact - doubt,
    },
    { keys: begun, prefix: true, area, traits, score: MATCH_SCORE.prefix - doubt },
  ];
}

/** Finds the longest word for a sort of place at the end of a name or, in Latin letters, its front. */
export function splitPlaceWord(name: string): Split | undefined {
  const text = name.replace(/(?<=[a-z]{2})(?=(?:eki|station)$)/, " ");
  const cuts = [0, ...cutsOf(text)];
  const splits = [
    ...cuts.map((cut) => [text.slice(0, cut), text.slice(cut)]),
    ...cuts
      .filter((cut) => text[cut - 1] === " ")
      .map((cut) => [text.slice(cut), text.slice(0, cut - 1)]),
  ].sort(([a], [b]) => a.length - b.length);
  for (const [stem, typed] of splits) {
    const word = WORDS.get(toHiragana(typed));
    if (word) return { stem: trimBreaks(stem), word };
  }
  // Results mustn't vanish between "Shibuya" and "Shibuya Station".
  const [, stem, begun] = /^(.+?) ((?:(?:bus|city|town|ward) ?)?[a-z]*)$/.exec(text) ?? [];
  const word = begun && PLACE_WORDS.find(({ spelt }) => spelt.some((one) => one.startsWith(begun)));
  return word ? { stem, word } : undefined;
}

/** "Sân bay Kumamoto" may be filed as Kumamoto Airport, くまもとくうこう or only 熊本空港. */
function translatedProbes(reading: Reading, { stem, word }: Split, gazetteer: Gazetteer): Probe[] {
  const writtenStems = new Set(isLatin(stem) ? [] : [stem]);
  if (soundKey(stem))
    for (const area of gazetteer.areaNamed(stem)?.stems ?? []) writtenStems.add(area);
  const names = [
    ...[...writtenStems].flatMap((written) => word.written.map((ending) => written + ending)),
    ...(soundKey(stem) ? word.spelt.map((ending) => `${stem} ${ending}`) : []),
  ];
  const doubted = { ...reading, doubt: reading.doubt + DOUBT.placeWord };
  if (!word.trait) return lookUp(names, doubted, 0);
  const [named, begun] = lookUp([stem], doubted, word.trait);
  return [
    ...lookUp(names, doubted, 0),
    { ...named, traits: named.traits | Trait.whole },
    { ...begun, score: begun.score - DOUBT.wordsApart },
  ];
}

/** "Bệnh viện" alone asks for any hospital, and "đại học" for any name that ends in 大学. */
function sortProbes(reading: Reading, word: PlaceWord): Probe[] {
  const { area, doubt } = reading;
  const isGeneral = word.trait && word === PLACE_WORDS.find(({ trait }) => trait === word.trait);
  if (!isGeneral)
    return lookUp([...word.written, ...word.spelt], reading, Trait.ending).slice(0, 1);
  const keys = LISTED_TRAITS.includes(word.trait) ? [traitKey(word.trait)] : [];
  return [{ keys, prefix: false, area, traits: 0, score: MATCH_SCORE.sort - doubt }];
}

/** Looks for a reading's name as it stands, without a railway, and with its place word translated. */
export function nameProbes(reading: Reading, gazetteer: Gazetteer): Probe[] {
  const split = splitPlaceWord(reading.name);
  const [exact, prefix] = lookUp([reading.name], reading, 0);
  if (split?.stem === "") {
    const mayBeginName = !(reading.area && split.word.trait) && !reading.name.includes(" ");
    return [exact, ...(mayBeginName ? [prefix] : []), ...sortProbes(reading, split.word)];
  }

  const probes = [exact, prefix, ...(split ? translatedProbes(reading, split, gazetteer) : [])];
  if (reading.asAddress) {
    probes.push({ ...exact, traits: Trait.town, score: exact.score + WRITTEN_AS_ADDRESS_BONUS });
  }
  if (STATION_SIDE.test(reading.name)) {
    const atStation = { ...reading, doubt: reading.doubt + DOUBT.ignoredText };
    probes.push(
      lookUp([reading.name.replace(STATION_SIDE, "")], atStation, Trait.station | Trait.whole)[0],
    );
  }
  const station = split?.word.trait === Trait.station ? split.stem : reading.name;
  if (RAILWAY.test(station)) {
    const onRailway = { ...reading, doubt: reading.doubt + DOUBT.area };
    probes.push(...lookUp([station.replace(RAILWAY, "")], onRailway, Trait.station));
  }
  return probes;
}
