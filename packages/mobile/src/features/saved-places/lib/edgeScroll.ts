/** The share of the screen, at its top and at its foot, where a dragging finger scrolls the list. */
const EDGE = 0.25;
const FASTEST_STEP = 16;

/**
 * How far the list scrolls down in one frame of a drag: the nearer the edge, the faster. A row that
 * was picked up near an edge has to be moved towards it first.
 */
export function scrollStep(startY: number, fingerY: number, screenHeight: number): number {
  const edge = screenHeight * EDGE;
  const above = Math.max(0, Math.min(edge, startY) - fingerY);
  const below = Math.max(0, fingerY - Math.max(screenHeight - edge, startY));
  return Math.round((FASTEST_STEP * (below - above)) / edge);
}
