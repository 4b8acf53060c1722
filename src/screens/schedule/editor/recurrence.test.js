import { countOccurrences, DEFAULT_REPEAT_VALUES, toRecurrence } from './recurrence';

const TIME_ZONE = 'Asia/Singapore';
// Friday 15 January in TIME_ZONE, and still Thursday in UTC.
const values = { ...DEFAULT_REPEAT_VALUES, start: '2027-01-14T23:00:00Z', repeatMode: 'date' };

test.each([
  [[], '2027-01-29', 3],
  [[4], '2027-01-29', 3],
  [[0, 2], '2027-01-18', 2],
  [[0, 2], '2027-01-29', 7],
  [[0, 2], '2027-01-17', NaN],
  [[0, 2], '2027-01-01', NaN],
  [[0, 2], '2027-12-31', NaN],
])('counts Fridays and the weekdays %j until %s as %d', (repeatWeekdays, repeatEndDate, expectedCount) => {
  expect(countOccurrences({ ...values, repeatWeekdays, repeatEndDate }, TIME_ZONE)).toBe(expectedCount);
});

test('ends 7 weeks after the start until an end date is chosen', () => {
  expect(toRecurrence({ ...values, start: '2027-06-04T01:00:00Z' }, TIME_ZONE).endDate).toBe('2027-07-23');
});
