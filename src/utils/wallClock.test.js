import fc from 'fast-check';
import { MINUTE_MS } from './time';
import { addDaysToDate, countDaysBetween, formatWallDate, toInstant, toWallDate, toWallTime } from './wallClock';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const TIME_ZONES = ['Asia/Singapore', 'America/New_York', 'Australia/Lord_Howe', 'America/Santiago', 'Asia/Kathmandu'];

test('uses the offset that holds after a clock change on the same day', () => {
  expect(toInstant('2027-03-14', '13:00', 'America/New_York')).toBe('2027-03-14T17:00:00.000Z');
});

test('moves a time that the clock change skips forward', () => {
  expect(toInstant('2027-03-14', '02:30', 'America/New_York')).toBe('2027-03-14T07:30:00.000Z');
});

test('converts every existing wall-clock time to an instant that shows the same time', () => {
  const minuteArbitrary = fc.integer({ min: 0, max: 2 * 365 * 24 * 60 });
  const property = fc.property(minuteArbitrary, fc.constantFrom(...TIME_ZONES), (minute, timeZone) => {
    const readClock = (instant) => [toWallDate(instant, timeZone), toWallTime(instant, timeZone)];
    const [date, time] = readClock(Date.parse('2027-01-01') + minute * MINUTE_MS);

    expect(readClock(toInstant(date, time, timeZone))).toEqual([date, time]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('counts the days that were added to a date', () => {
  const property = fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
    expect(countDaysBetween('2027-01-12', addDaysToDate('2027-01-12', dayCount))).toBe(dayCount);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('formats a date with its weekday', () => {
  expect(formatWallDate('2027-01-15')).toBe('Fri 15 Jan 2027');
});
