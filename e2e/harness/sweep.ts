import path from "node:path";
import { expect, type Page } from "@playwright/test";
import { type Language, languageSchema } from "@sorosoro/contract";
import axe from "axe-core";
import { layoutFaults } from "./layoutFaults";
import { OUTPUT_DIR } from "./outputDir";

const SMALLEST_PHONE = { width: 320, height: 568 };
export const LARGEST_TEXT = 3.571;

/** Lists measure their rows over a few frames: wait until a frame changes nothing. */
function settle(page: Page) {
  return page.evaluate(async () => {
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect?.getComputedTiming().endTime !== Infinity)
        .map(({ finished }) => finished),
    );
    let before;
    for (let tries = 0; tries < 20 && before !== document.body.innerHTML; tries++) {
      before = document.body.innerHTML;
      // An empty animation takes real frames, which the test's clock can't stop.
      await document.body.animate([], 20).finished;
    }
  });
}

function accessibilityFaults(page: Page) {
  return page.evaluate(async () => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      resultTypes: ["violations"],
      preload: false,
      // A name is shown in two scripts but spoken once, from its reading, so the two must differ.
      rules: { "label-content-name-mismatch": { enabled: false } },
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  });
}

/** Makes the screen as tall as its content first, since it is the app that scrolls, not the page. */
async function saveScreenshot(page: Page, name: string) {
  const hidden = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll("div")].map((box) => box.scrollHeight - box.clientHeight),
    ),
  );
  const height = Math.min(SMALLEST_PHONE.height + hidden, 4000);
  await page.setViewportSize({ ...SMALLEST_PHONE, height });
  await settle(page);
  await page.screenshot({ path: path.join(OUTPUT_DIR, "screens", `${name}.png`) });
  await page.setViewportSize(SMALLEST_PHONE);
}

async function show(page: Page, language: Language, textScale: number) {
  await page.evaluate(
    (scene) => {
      window.sorosoro.setLanguage(scene.language);
      window.sorosoro.control({ textScale: scene.textScale });
    },
    { language, textScale },
  );
}

/** Chromium drops the change if a redraw reads the scheme first, so see that the app has followed. */
async function showScheme(page: Page, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  await settle(page);
  const ground = await page.evaluate(() =>
    [...document.querySelectorAll("main")].map((main) => getComputedStyle(main).backgroundColor),
  );
  expect(ground.at(-1)).toMatch(colorScheme === "dark" ? /^rgb\(\d\d,/ : /^rgb\(2\d\d,/);
}

/** axe-core needs timers, so the page's clock must be running. */
export async function sweep(page: Page, name: string) {
  const viewport = page.viewportSize() ?? SMALLEST_PHONE;
  const shownLanguage = languageSchema.parse(await page.locator("html").getAttribute("lang"));
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  await page.setViewportSize(SMALLEST_PHONE);

  const schemes: ("light" | "dark")[] = ["light", "dark"];
  for (const textScale of [1, LARGEST_TEXT]) {
    for (const language of languageSchema.options) {
      await show(page, language, textScale);
      for (const colorScheme of schemes) {
        await showScheme(page, colorScheme);
        const label = [name, language, colorScheme, textScale === 1 ? "normal" : "large"].join("-");
        const faults = [
          ...(await page.evaluate(layoutFaults)),
          ...(await accessibilityFaults(page)),
        ];
        expect.soft(faults, label).toEqual([]);
        if (process.env.E2E_SCREENSHOTS) await saveScreenshot(page, label);
      }
      // The next language starts in the scheme that this one ended in, which saves a redraw.
      schemes.reverse();
    }
  }

  await showScheme(page, "light");
  await page.setViewportSize(viewport);
  await show(page, shownLanguage, 1);
  await settle(page);
}
