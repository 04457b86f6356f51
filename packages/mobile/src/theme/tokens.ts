const light = {
  ground: "#f5f7f9",
  card: "#ffffff",
  /** Greyed rows and disabled controls. */
  muted: "#ebeff3",
  line: "#e0e5eb",
  /** The edge of a control, at 3:1 against the card. */
  outline: "#7f8b9a",
  text: "#1b2430",
  secondary: "#5b6675",
  primary: "#0b63c5",
  onPrimary: "#ffffff",
  tint: "#eaf4ff",
  spare: "#17703c",
  spareTint: "#d7f2e2",
  tight: "#9a4a08",
  tightTint: "#ffe8d3",
  danger: "#b3261e",
  dangerTint: "#fde4e2",
  scrim: "#0f162199",
  shadow: "#1b243014",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: "#0f1621",
  card: "#182231",
  muted: "#212b3a",
  line: "#2a3749",
  outline: "#73849a",
  text: "#eaf1f8",
  secondary: "#9fb0c2",
  primary: "#6fb2ff",
  onPrimary: "#0f1621",
  tint: "#14304f",
  spare: "#6fdc9f",
  spareTint: "#12321f",
  tight: "#ffb173",
  tightTint: "#3a2a18",
  danger: "#ff9d94",
  dangerTint: "#40201f",
  scrim: "#000000b3",
  shadow: "#00000040",
};

export const COLORS = { light, dark };

/** Ink and fill that go together, for badges and notes. */
export const TONES = {
  primary: { ink: "primary", fill: "tint" },
  neutral: { ink: "secondary", fill: "muted" },
  spare: { ink: "spare", fill: "spareTint" },
  tight: { ink: "tight", fill: "tightTint" },
  danger: { ink: "danger", fill: "dangerTint" },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName }>;
export type Tone = keyof typeof TONES;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { chip: 6, tile: 12, field: 16, card: 20, pill: 999 } as const;

export const TOUCH_TARGET = 44;
/** On a tablet, content keeps to a column that the eye can cross. */
export const COLUMN_WIDTH = 640;
