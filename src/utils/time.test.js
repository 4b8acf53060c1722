import { formatDayHeading, formatListTime, formatTimeRange } from './time';

const TIME_ZONE = 'Asia/Singapore';
const CURRENT_TIME = Date.parse('2027-01-12T10:41:00+08:00');

test.each([
  ['2027-01-12T10:40:30+08:00', 'now'],
  ['2027-01-12T10:27:00+08:00', '14m'],
  ['2027-01-12T00:05:00+08:00', '0:05'],
  ['2027-01-11T23:55:00+08:00', 'Yesterday'],
  ['2027-01-08T12:00:00+08:00', 'Fri'],
  ['2027-01-04T12:00:00+08:00', '4 Jan'],
  ['2026-12-24T12:00:00+08:00', '24 Dec 2026'],
])('the list time of %s is "%s"', (instant, expected) => {
  expect(formatListTime(instant, TIME_ZONE, CURRENT_TIME)).toBe(expected);
});

test('the day heading follows the workspace date, not the UTC date', () => {
  expect(formatDayHeading('2027-01-11T17:00:00Z', TIME_ZONE, CURRENT_TIME)).toBe('Today');
});

test('a time range uses the offset in force after a clock change', () => {
  const range = formatTimeRange('2027-03-14T17:00:00Z', '2027-03-14T22:00:00Z', 'America/New_York');

  expect(range).toBe('Sun 14 Mar, 13:00 – 18:00');
});
