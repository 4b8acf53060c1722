import { massage, reformer } from '../../../testing/sessions';
import { createSessionSchema, getNewSessionValues, getServiceChanges, getStartChanges } from './sessionForm';

const TIME_ZONE = 'Asia/Singapore';
const SERVICES = [reformer, massage];

function createValues(fields) {
  const values = getNewSessionValues({ start: '2027-01-15T01:30:00Z' });
  return { ...values, ...getServiceChanges(values, [reformer.id], SERVICES), ...fields };
}

test.each([undefined, 'not a time'])('starts at the next half hour when the requested start is %s', (start) => {
  expect(getNewSessionValues({ start }).start).toBe('2027-01-12T03:00:00.000Z');
});

test('keeps a title and an end that the user set when the services change', () => {
  const edits = { title: 'Recovery', end: '2027-01-15T04:00:00.000Z' };

  expect(getServiceChanges(createValues(edits), [reformer.id, massage.id], SERVICES)).toMatchObject(edits);
});

test('keeps the duration when the start changes', () => {
  expect(getStartChanges(createValues(), '2027-01-16T15:30:00.000Z').end).toBe('2027-01-16T16:15:00.000Z');
});

test.each([
  ['title', { title: '  ' }],
  ['serviceIds', { serviceIds: [] }],
  ['capacity', { capacity: '0' }],
  ['capacity', { capacity: '2.5' }],
  ['capacity', { capacity: '501' }],
  ['end', { end: '2027-01-16T01:31:00.000Z' }],
  ['repeatCount', { repeatMode: 'count', repeatCount: '105' }],
  ['repeatEndDate', { repeatMode: 'date', repeatEndDate: '2027-01-21' }],
])('reports %s for %j', (name, fields) => {
  const { error } = createSessionSchema(TIME_ZONE).safeParse(createValues(fields));

  expect(error.issues.map((issue) => issue.path[0])).toEqual([name]);
});
