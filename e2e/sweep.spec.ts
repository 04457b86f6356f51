import { expect, test } from "@playwright/test";
import { layoutFaults } from "./harness/layoutFaults";

test("the sweep finds each kind of layout fault, and lets text scroll", async ({ page }) => {
  await page.setContent(`
    <div style="width: 20px; overflow: hidden">Shimbashi</div>
    <div style="height: 6px; overflow: hidden">Roppongi</div>
    <div style="width: 20px; overflow-wrap: anywhere">23:59</div>
    <div style="text-overflow: ellipsis">Tsukiji</div>
    <div role="button">Retry</div>
    <div style="height: 6px; overflow-y: auto">Shibuya</div>`);

  expect(await page.evaluate(layoutFaults)).toEqual([
    'clipped: "Shimbashi"',
    'clipped: "Roppongi"',
    'a time breaks across lines: "23:59"',
    'overflows sideways: "Shimbashi"',
    'truncates: "Tsukiji"',
    'small target: "Retry"',
  ]);
});
