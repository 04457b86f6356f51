import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { COLORS } from "../src/theme/tokens";

const { primary: BLUE, card: WHITE } = COLORS.light;
const WARM = COLORS.dark.tight;

interface Picture {
  pixels: number;
  /** The share of the picture's height that the dial takes. */
  height: number;
  ink: string;
  /** Absent where the system paints the shape in one colour. */
  margin?: string;
  ground?: string;
}

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, height: 0.76, ink: WHITE, margin: WARM, ground: BLUE },
  // Android masks a launcher icon to the middle 66 of its 108 units, and a splash image to a circle.
  "adaptive-icon": { pixels: 1024, height: 0.5, ink: WHITE, margin: WARM },
  "monochrome-icon": { pixels: 1024, height: 0.5, ink: WHITE },
  "notification-icon": { pixels: 96, height: 0.96, ink: WHITE },
  "splash-light": { pixels: 768, height: 0.9, ink: BLUE, margin: WARM },
  "splash-dark": { pixels: 768, height: 0.9, ink: COLORS.dark.primary, margin: WARM },
};

/** An arc of the dial, between two readings in minutes. */
function arc(from: number, to: number): string {
  const [start, end] = [from, to].map((minute) => {
    const angle = (minute / 30) * Math.PI;
    return `${45.5 * Math.sin(angle)} ${-45.5 * Math.cos(angle)}`;
  });
  return `M${start}A45.5 45.5 0 ${to - from > 30 ? 1 : 0} 1 ${end}`;
}

/** A bus inside a dial that has a few minutes to spare. */
function draw({ height, ink, margin, ground }: Picture): string {
  const side = 100 / height;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-side / 2} ${-side / 2} ${side} ${side}">
    <rect x="-50%" y="-50%" width="100%" height="100%" fill="${ground ?? "none"}"/>
    <g fill="none" stroke-width="9" stroke-linecap="round">
      <path d="${arc(0, 47)}" stroke="${ink}"/>
      <path d="${arc(50, 57)}" stroke="${margin ?? ink}"/>
    </g>
    <mask id="glass">
      <rect x="-50" y="-50" width="100" height="100" fill="white"/>
      <rect x="-9" y="-22" width="18" height="3.6" rx="1.8"/>
      <rect x="-16.5" y="-15" width="33" height="18" rx="3.5"/>
      <circle cx="-12.5" cy="12" r="3.4"/>
      <circle cx="12.5" cy="12" r="3.4"/>
    </mask>
    <g fill="${ink}" mask="url(#glass)">
      <rect x="-21" y="-26" width="42" height="47" rx="8"/>
      <rect x="-17" y="16" width="9" height="11" rx="3"/>
      <rect x="8" y="16" width="9" height="11" rx="3"/>
    </g>
  </svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  const image = new Resvg(draw(picture), { fitTo: { mode: "width", value: picture.pixels } });
  writeFileSync(new URL(`../assets/${name}.png`, import.meta.url), image.render().asPng());
}
