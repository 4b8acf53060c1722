import { createSession } from '../../testing/sessions';
import { formatConfirmation, formatOffer } from './bookingText';
import { toSlot } from './slots';

const TIME_ZONE = 'Asia/Singapore';
const slot = toSlot(createSession({ title: 'Private: knee rehab', capacity: 2 }));

test('groups offered times by service and day, in time order', () => {
  const freeTime = { serviceName: 'Physio', availableSeatCount: null };
  const slots = [
    { ...freeTime, start: '2027-01-15T16:30:00Z' },
    { ...freeTime, start: '2027-01-15T07:00:00Z' },
    { ...freeTime, start: '2027-01-15T06:00:00Z' },
    slot,
  ];

  expect(formatOffer(slots, TIME_ZONE).split('\n')).toEqual([
    'Open times for Reformer:',
    '• Fri 15 Jan: 9:30 (2 places left)',
    '',
    'Open times for Physio:',
    '• Fri 15 Jan: 14:00, 15:00',
    '• Sat 16 Jan: 0:30',
  ]);
});

test.each([
  ['guests', { guestCount: 2 }, 'Maya is booked for Reformer on Fri 15 Jan at 9:30, with 2 guests. See you then!'],
  ['a bare phone number', { name: '+65 8555 0142' }, "You're booked for Reformer on Fri 15 Jan at 9:30. See you then!"],
  [
    'the waitlist',
    { isWaitlisted: true },
    "Maya is on the waitlist for Reformer on Fri 15 Jan at 9:30. We'll tell you if a place opens.",
  ],
  [
    'a series with a full date',
    { dateCount: 3, fullSessionStarts: ['2027-01-22T01:30:00Z'] },
    'Maya is booked for Reformer on Fridays at 9:30, 3 sessions from 15 Jan. Not included, as already full: Fri 22 Jan. See you then!',
  ],
  [
    'a series on several weekdays',
    { dateCount: 6, followingWeekdays: [0, 2, 4] },
    'Maya is booked for Reformer on Mondays, Wednesdays and Fridays at 9:30, 6 sessions from 15 Jan. See you then!',
  ],
])('confirms a booking with %s', (_case, fields, expectedText) => {
  expect(formatConfirmation({ slot, name: 'Maya Tan', guestCount: 0, ...fields }, TIME_ZONE)).toBe(expectedText);
});
