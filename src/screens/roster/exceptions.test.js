import { formatExceptionPeriod, getExceptionValues } from './exceptions';
import { createExceptionSchema } from './rosterForms';

const schema = createExceptionSchema('timeOff', 'America/New_York');
const values = {
  startDate: '2027-03-14',
  endDate: '2027-03-14',
  isAllDay: true,
  startTime: '13:00',
  endTime: '18:00',
  note: '',
};

test.each([
  [{}, '2027-03-14T05:00:00.000Z', '2027-03-15T04:00:00.000Z'],
  [{ isAllDay: false }, '2027-03-14T17:00:00.000Z', '2027-03-14T22:00:00.000Z'],
  [{ isAllDay: false, endTime: '00:00' }, '2027-03-14T17:00:00.000Z', '2027-03-15T04:00:00.000Z'],
])('resolves %j on the day of a clock change', (changes, start, end) => {
  expect(schema.parse({ ...values, ...changes })).toMatchObject({ start, end });
});

test.each([
  ['2027-03-14T05:00:00.000Z', '2027-03-16T04:00:00.000Z'],
  ['2027-03-14T17:00:00.000Z', '2027-03-15T16:30:00.000Z'],
  ['2027-03-14T17:00:00.000Z', '2027-03-15T04:00:00.000Z'],
])('keeps %s to %s when it is saved without edits', (start, end) => {
  const exception = { kind: 'timeOff', start, end, note: 'Wedding' };

  expect(schema.parse(getExceptionValues(exception, 'America/New_York'))).toEqual(exception);
});

test.each([
  [{ endDate: '2027-03-13' }, 'endDate'],
  [{ endDate: '2028-03-14' }, 'endDate'],
  [{ isAllDay: false, endTime: '13:00' }, 'endTime'],
])('rejects %j', (changes, expectedField) => {
  expect(schema.safeParse({ ...values, ...changes }).error.issues[0].path).toEqual([expectedField]);
});

test.each([
  ['2027-01-17T16:00Z', '2027-01-18T16:00Z', 'Mon 18 Jan'],
  ['2027-01-17T16:00Z', '2027-01-22T16:00Z', 'Mon 18 Jan – Fri 22 Jan'],
  ['2027-01-18T01:00Z', '2027-01-18T04:00Z', 'Mon 18 Jan, 9:00 – 12:00'],
  ['2027-01-18T01:00Z', '2027-01-19T04:00Z', 'Mon 18 Jan, 9:00 – Tue 19 Jan, 12:00'],
])('formats %s to %s as %s', (start, end, expected) => {
  expect(formatExceptionPeriod({ start, end }, 'Asia/Singapore')).toBe(expected);
});
