import { buildThreadRows } from './threadRows';

const OPTIONS = { timeZone: 'Asia/Singapore', getGroupKey: (message) => message.sender };

function createMessage(id, time, sender = 'maya') {
  return { id, sender, createdAt: `2027-01-${time}:00+08:00` };
}

function listGroupBounds(messages, options) {
  return buildThreadRows(messages, { ...OPTIONS, ...options }).map((row) => [row.isGroupStart, row.isGroupEnd]);
}

const SEPARATE_GROUPS = [
  [true, true],
  [true, true],
];

test('groups the messages of one sender within five minutes', () => {
  expect(listGroupBounds([createMessage('a', '12T10:00'), createMessage('b', '12T10:05')])).toEqual([
    [true, false],
    [false, true],
  ]);
});

test('starts a group after more than five minutes', () => {
  expect(listGroupBounds([createMessage('a', '12T10:00'), createMessage('b', '12T10:06')])).toEqual(SEPARATE_GROUPS);
});

test('starts a group for another sender', () => {
  const messages = [createMessage('a', '12T10:00'), createMessage('b', '12T10:01', 'jo')];

  expect(listGroupBounds(messages)).toEqual(SEPARATE_GROUPS);
});

test('starts a group at the first unread message', () => {
  const messages = [createMessage('a', '12T10:00'), createMessage('b', '12T10:01')];

  expect(listGroupBounds(messages, { firstUnreadId: 'b' })).toEqual(SEPARATE_GROUPS);
});

test("starts a day at midnight in the workspace's time zone", () => {
  const messages = ['11T07:59', '11T08:01', '11T23:59', '12T00:01'].map((time) => createMessage(time, time));

  expect(buildThreadRows(messages, OPTIONS).map((row) => row.isDayStart)).toEqual([true, false, false, true]);
});
