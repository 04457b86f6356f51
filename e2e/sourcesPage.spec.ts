import { expect, test } from "@playwright/test";
import { sourcesPage } from "@sorosoro/backend/sources/page/sourcesPage";
import type { Source } from "@sorosoro/backend/sources/sourcesReply";
import { type Language, languageSchema, nameIn, parseDay } from "@sorosoro/contract";
import axe from "axe-core";
import { layoutFaults } from "./harness/layoutFaults";
import { LARGEST_TEXT } from "./harness/sweep";

const NAMES = {
  ja: "みどり地域公共交通活性化協議会",
  en: "Midori Regional Transportation Council",
};

function sourcesIn(language: Language): Source[] {
  const credit = {
    id: "midori",
    title: nameIn(NAMES, language),
    titleNames: NAMES,
    publisher: nameIn(NAMES, language),
    publisherNames: NAMES,
    licence: "CC BY 2.1 JP",
    licenceUrl: "https://licence.example/",
    url: "https://bus.example/",
    loadedAt: "2026-11-30T04:00:00+09:00",
  };
  const timetable: Source = {
    ...credit,
    kind: "timetable",
    firstDay: "2026-04-01",
    lastDay: "2026-12-31",
  };
  return [
    { ...timetable, prefecture: 46, hasLiveTimes: true },
    { ...timetable, lastDay: "2026-09-30", licence: undefined },
    { ...credit, kind: "streets", dataDate: "2026-01-31" },
  ];
}

for (const language of languageSchema.options) {
  test(`the page of data sources fits the smallest phone, in ${language}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.setContent(sourcesPage(sourcesIn(language), language, parseDay("2026-12-03")));
    await page.evaluate(axe.source);
    for (const textScale of [1, LARGEST_TEXT]) {
      await page.addStyleTag({ content: `:root { font-size: ${textScale * 100}% }` });
      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        const { violations } = await page.evaluate<axe.AxeResults>("axe.run()");
        const faults = [...(await page.evaluate(layoutFaults)), ...violations];
        expect(faults, `${colorScheme}, text × ${textScale}`).toEqual([]);
      }
    }
  });
}
