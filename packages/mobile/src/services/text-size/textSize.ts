export interface TextSize {
  /** The rider's text size, as a multiple of the normal one. */
  scale: () => number;
  subscribe: (onChange: () => void) => () => void;
}
