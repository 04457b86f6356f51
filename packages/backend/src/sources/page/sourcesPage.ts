import {
  type Day,
  formatDay,
  type Language,
  languageSchema,
  nameIn,
  type Names,
} from "@sorosoro/contract";
import { prefectureNames } from "../../core/prefectures";
import type { Source } from "../sourcesReply";
import { type Html, html } from "./html";
import { STYLE } from "./style";
import { type Words, WORDS } from "./words";

/** With more timetables than this, each prefecture starts folded. */
const MAX_UNFOLDED = 12;

interface Reader {
  language: Language;
  words: Words;
  today: string;
}

/** Marked as Japanese where it is, for a screen reader's voice and for the kanji's shapes. */
function text(name: string): Html {
  const isJapanese = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(name);
  return isJapanese ? html`<span lang="ja">${name}</span>` : html`${name}`;
}

function japaneseBeside(names: Names, language: Language): Html | false {
  const differs = nameIn(names, language) !== names.ja;
  return differs && html`<span class="quiet" lang="ja">${names.ja}</span>`;
}

function fact(label: string, value: Html | string | undefined): Html | undefined {
  return value
    ? html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`
    : undefined;
}

function badges(source: Source, { words, today }: Reader): Html | false {
  const { kind, firstDay = today, lastDay = today, hasLiveTimes } = source;
  const shown: Html[] = [];
  if (kind !== "timetable") shown.push(html`<span class="badge">${words[kind]}</span>`);
  if (lastDay < today) shown.push(html`<span class="badge tight">${words.ended}</span>`);
  else if (firstDay > today) shown.push(html`<span class="badge tight">${words.notBegun}</span>`);
  else if (hasLiveTimes) shown.push(html`<span class="badge spare">${words.liveTimes}</span>`);
  return shown.length > 0 && html`<p class="badges">${shown}</p>`;
}

function licenceOf({ licence, licenceUrl }: Source, words: Words): Html | string {
  if (!licence) return words.unknownLicence;
  return licenceUrl ? html`<a href="${licenceUrl}">${text(licence)}</a>` : text(licence);
}

function sourceItem(source: Source, reader: Reader): Html {
  const { language, words } = reader;
  const date = (day: string): Html =>
    html`<time datetime="${day}">${words.dates.format(Date.parse(day))}</time>`;
  const { title, publisher, attributions = [], firstDay, lastDay, dataDate, url } = source;
  const period = firstDay && lastDay && html`${date(firstDay)} ${words.until} ${date(lastDay)}`;
  return html`<li>
    <div>
      <p class="title">${text(title)}</p>
      ${japaneseBeside(source.titleNames, language)}
    </div>
    ${badges(source, reader)}
    <dl>
      ${fact(words.publisher, text([publisher, ...attributions].join(" / ")))}
      ${fact(words.period, period)} ${fact(words.dataDate, dataDate && date(dataDate))}
      ${fact(words.loadedOn, date(source.loadedAt.slice(0, 10)))}
      ${fact(words.licence, licenceOf(source, words))}
    </dl>
    ${url && html`<a class="button" href="${url}" aria-label="${words.website}: ${title}">${words.website}</a>`}
  </li>`;
}

function sourceList(sources: Source[], reader: Reader): Html {
  return html`<ul role="list">
    ${sources.map((source) => sourceItem(source, reader))}
  </ul>`;
}

function prefectureCards(timetables: Source[], reader: Reader): Html[] {
  const { language, words } = reader;
  if (timetables.length === 0) return [html`<p class="card">${words.noTimetables}</p>`];
  return [...new Set(timetables.map(({ prefecture }) => prefecture))].map((prefecture) => {
    const names = prefecture ? prefectureNames(prefecture) : { ja: words.elsewhere };
    const there = timetables.filter((source) => source.prefecture === prefecture);
    return html`<details class="card" ${timetables.length <= MAX_UNFOLDED && "open"}>
      <summary>
        <h3>${nameIn(names, language)} ${japaneseBeside(names, language)}</h3>
        <span class="badge">${there.length}${words.counter}</span>
      </summary>
      ${sourceList(there, reader)}
    </details>`;
  });
}

function languageLink(language: Language, shown: Language): Html {
  return html`<a
    class="button"
    href="?language=${language}"
    lang="${language}"
    aria-current="${String(language === shown)}"
    >${WORDS[language].languageName}</a
  >`;
}

/** The credits that the licences require, in the order given. It needs no script or other file. */
export function sourcesPage(sources: Source[], language: Language, today: Day): string {
  const words = WORDS[language];
  const reader = { language, words, today: formatDay(today) };
  const timetables = sources.filter(({ kind }) => kind === "timetable");
  const others = sources.filter(({ kind }) => kind !== "timetable");
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="text-scale" content="scale" />
        <title>${words.title} · Sorosoro</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <p class="quiet">Sorosoro</p>
          <h1>${words.title}</h1>
        </header>
        <main>
          <div class="introduction">
            <p>${words.introduction}</p>
            <p class="quiet">${words.caution}</p>
          </div>
          <h2>${words.timetables}</h2>
          ${prefectureCards(timetables, reader)}
          ${
            others.length > 0 &&
            html`<h2>${words.streetsAndPlaces}</h2>
              <div class="card">${sourceList(others, reader)}</div>`
          }
        </main>
        <nav aria-label="${words.languages}">
          ${languageSchema.options.map((option) => languageLink(option, language))}
        </nav>
      </body>
    </html>`.markup.replaceAll(/\n\s+/g, "\n");
}
