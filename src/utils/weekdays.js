/** Indexed by the API's weekday, where 0 is Monday. */
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
export const DAYS_PER_WEEK = WEEKDAY_NAMES.length;

/** Returns the API's weekday of a wall-clock `date`. */
export function getWeekday(date) {
  return (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** "Fridays", or "Mondays, Wednesdays and Fridays". */
export function formatWeekdays(weekdays) {
  const names = WEEKDAY_NAMES.filter((_, weekday) => weekdays.includes(weekday)).map((name) => `${name}s`);
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0];
}
