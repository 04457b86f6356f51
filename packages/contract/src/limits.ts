/** The numbers in the planning rules (docs/planning.md), for the server and the app alike. */

export const WALK_SPEEDS_MPM = { slow: 60, normal: 80, fast: 95 } as const;
export const MARGIN_MIN = { min: 1, max: 10, default: 3 } as const;

export const MAX_END_WALK_M = 800;
export const MAX_CHANGE_WALK_M = 500;
export const MAX_NEARBY_STOPS = 15;
export const MAX_RIDES = 3;

/** First buses are listed this far ahead. */
export const WINDOW_MIN = 90;
/** First buses up to this far ahead are not listed, but hide worse journeys. */
export const LOOKAHEAD_MIN = 150;
export const HORIZON_MIN = 240;
/** A change must gain more than this at one end of the journey or the other. */
export const WORTH_A_CHANGE_MIN = 5;
/** A walk all the way that is no longer than this is worth telling the rider about. */
export const WALKABLE_MIN = 20;

export const PLACE_QUERY_LENGTH = { min: 2, max: 100 } as const;
export const MAX_PLACES = 20;
