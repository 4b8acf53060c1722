export const HOURS_PER_DAY = 24;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;

export const HOUR_HEIGHT = 64;
export const GRID_HEIGHT = HOURS_PER_DAY * HOUR_HEIGHT;
export const GUTTER_WIDTH = 44;
/** Fits one letter of a title. */
const MIN_LANE_WIDTH = 18;

export function toOffset(minute) {
  return (minute / MINUTES_PER_HOUR) * HOUR_HEIGHT;
}

/** Two lanes are the minimum: one for a session and one for the count of the others. */
export function getMaxLaneCount(columnWidth) {
  return Math.max(2, Math.floor(columnWidth / MIN_LANE_WIDTH));
}

/** Returns the hours from `startHour` up to, but excluding, `endHour`. */
export function listHours(startHour, endHour) {
  return Array.from({ length: endHour - startHour }, (_, index) => startHour + index);
}
