/** Distance along the route between a cue's reminder and the cue. */
export const REMINDER_DISTANCE_M = 200;
