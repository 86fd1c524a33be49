export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_POINT_COUNT = 50_000;
/** Above the longest races. Climbs and pacing are sampled by distance, so their cost grows with it. */
export const MAX_DISTANCE_M = 10_000_000;
export const MAX_WAYPOINT_COUNT = 1000;

// No real course comes near these. They bound the XML parser's time and memory.
export const MAX_ELEMENT_COUNT = 200_000;
export const MAX_NESTING_DEPTH = 32;
export const MAX_TEXT_LENGTH = 1_000_000;
