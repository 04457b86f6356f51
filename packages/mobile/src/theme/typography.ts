export const WEIGHTS = { regular: "400", medium: "500", bold: "700", heavy: "800" } as const;
export type Weight = keyof typeof WEIGHTS;

export const TEXT_VARIANTS = {
  /** A countdown. */
  display: { size: 44, leading: 1.15, weight: "heavy" },
  /** The times that a row leads with. */
  numeral: { size: 30, leading: 1.2, weight: "heavy" },
  title: { size: 26, leading: 1.25, weight: "heavy" },
  heading: { size: 20, leading: 1.3, weight: "heavy" },
  subheading: { size: 17, leading: 1.35, weight: "bold" },
  body: { size: 15, leading: 1.4, weight: "regular" },
  caption: { size: 13, leading: 1.4, weight: "regular" },
} as const satisfies Record<string, { size: number; leading: number; weight: Weight }>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Body text follows the scale in full. Larger text gains the same points, as iOS's titles do. */
export function fontSizeAt(variant: TextVariant, textScale: number): number {
  const { size } = TEXT_VARIANTS[variant];
  return size + Math.min(size, TEXT_VARIANTS.body.size) * (textScale - 1);
}
