import { listDaySegments } from './daySegments';

function listMinutes(start, end, date, timeZone) {
  return listDaySegments([{ start, end }], date, timeZone).map((segment) => [segment.startMinute, segment.endMinute]);
}

test('positions a session by the wall clock of the workspace', () => {
  expect(listMinutes('2027-01-15T01:30Z', '2027-01-15T02:30Z', '2027-01-15', 'Asia/Singapore')).toEqual([[570, 630]]);
});

test('splits a session that crosses midnight between both days', () => {
  const minutesByDay = ['2027-01-15', '2027-01-16'].map((date) =>
    listMinutes('2027-01-15T23:00+08:00', '2027-01-16T01:00+08:00', date, 'Asia/Singapore'),
  );

  expect(minutesByDay).toEqual([[[1380, 1440]], [[0, 60]]]);
});

test('leaves a session that ends at midnight out of the next day', () => {
  expect(listMinutes('2027-01-15T23:00+08:00', '2027-01-16T00:00+08:00', '2027-01-16', 'Asia/Singapore')).toEqual([]);
});

test.each([
  ['forward', '2027-03-14', '2027-03-14T17:00Z', '2027-03-14T22:00Z'],
  ['back', '2027-11-07', '2027-11-07T18:00Z', '2027-11-07T23:00Z'],
])('draws 13:00 to 18:00 on its labels when the clocks go %s', (_direction, date, start, end) => {
  expect(listMinutes(start, end, date, 'America/New_York')).toEqual([[780, 1080]]);
});

test('keeps a session visible when the repeated hour makes it end before its start', () => {
  expect(listMinutes('2027-11-07T05:45Z', '2027-11-07T06:15Z', '2027-11-07', 'America/New_York')).toEqual([[105, 125]]);
});

test('keeps a short session at the end of the day inside the grid', () => {
  expect(listMinutes('2027-01-15T23:55Z', '2027-01-16T00:00Z', '2027-01-15', 'UTC')).toEqual([[1420, 1440]]);
});
