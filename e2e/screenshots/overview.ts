import path from "node:path";
import type { Place } from "@sorosoro/contract";
import { expect, NOW, test } from "../harness/app";
import { rows } from "../harness/journeys";
import { SAMPLE_SERVER } from "./playwright.config";

const PICTURE = path.join(import.meta.dirname, "../../docs/screenshots/overview.png");

const STYLE = `
  body { margin: 0 }
  main { display: flex; gap: 28px; width: max-content; padding: 48px 48px 32px; border-radius: 32px; background: #dce9f8 }
  figure { margin: 0 }
  img { display: block; border: 8px solid #1b2430; border-radius: 40px }
  figcaption { margin-top: 20px; text-align: center; color: #1b2430; font: 600 26px -apple-system, BlinkMacSystemFont, Roboto, Inter, sans-serif }
`;

async function find(query: string): Promise<Place> {
  const reply = await fetch(`${SAMPLE_SERVER}/places?${new URLSearchParams({ q: query })}`);
  return (await reply.json()).places[0];
}

test("five screens side by side", async ({ app, page, context }) => {
  async function figure(caption: string) {
    await page.evaluate(() => (document.activeElement as HTMLElement).blur());
    // A list measures its rows over a few frames.
    await page.waitForTimeout(500);
    const png = (await page.screenshot()).toString("base64");
    return `<figure><img src="data:image/png;base64,${png}"><figcaption>${caption}</figcaption></figure>`;
  }

  await app.api.forwardTo(SAMPLE_SERVER);
  await app.open({
    // The server follows the app's clock only when the dev controls have moved it.
    time: NOW - 1,
    controls: { clockShiftMs: 1, lockScreen: "ios" },
    settings: { showTight: true },
    saved: { Work: await find("Shimbashi Station"), Clinic: await find("Hiroo Hospital") },
    history: [
      { destination: await find("Tokyo Tower") },
      { origin: await find("Roppongi Station"), destination: await find("Asakusa Station") },
    ],
  });

  await app.search("Tokyo Station");
  await expect(rows(app).first()).toBeVisible();
  const results = await figure("Buses you needn’t run for");

  await rows(app)
    .filter({ hasText: /Set off.*\+ train/ })
    .first()
    .click();
  await expect(app.text("If you miss it")).toBeVisible();
  const route = await figure("Door to door");

  await app.button("Track on Lock Screen").click();
  await expect(app.text(/^Set off in/)).toBeVisible();
  const home = await figure("When to set off");

  await app.button("Search").click();
  await page.getByRole("switch").click();
  await page.evaluate(() => window.sorosoro.setLanguage("vi"));
  await app.control({ textScale: 2.2 });
  const vietnamese = await figure("Vietnamese, in large text");

  await page.evaluate(() => window.sorosoro.setLanguage("ja"));
  await page.emulateMedia({ colorScheme: "dark" });
  await app.control({ textScale: 1 });
  const japanese = await figure("Japanese, in dark");

  const sheet = await context.newPage();
  const figures = [home, results, route, japanese, vietnamese].join("");
  await sheet.setContent(`<style>${STYLE}</style><main>${figures}</main>`);
  await sheet.locator("main").screenshot({ path: PICTURE, omitBackground: true });
});
