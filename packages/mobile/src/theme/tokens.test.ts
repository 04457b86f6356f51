import { describe, expect, it } from "vitest";
import { type ColorName, COLORS, TONES } from "./tokens";

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const tones = Object.values(TONES);
const INKS: ColorName[] = ["text", ...tones.map(({ ink }) => ink)];
const SURFACES: ColorName[] = ["ground", "card", ...tones.map(({ fill }) => fill)];

describe.each(Object.entries(COLORS))("%s", (_scheme, colors) => {
  it.each(INKS)("%s reads at 4.5:1 on every surface", (ink) => {
    expect(SURFACES.filter((surface) => contrast(colors[ink], colors[surface]) < 4.5)).toEqual([]);
  });

  it("keeps a button's label at 4.5:1 and a control's edge at 3:1", () => {
    expect(contrast(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.outline, colors.ground)).toBeGreaterThanOrEqual(3);
  });
});
