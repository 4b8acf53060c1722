import { describeReplyWindow } from './replyWindow';

const CURRENT_TIME = Date.parse('2027-01-12T00:00:00Z');

test.each([
  ['whatsapp', '2027-01-12T23:58:00Z', null, '23 h left to reply'],
  ['whatsapp', '2027-01-12T00:00:20Z', null, '1 min left to reply'],
  ['whatsapp', '2027-01-12T00:00:00Z', null, 'template only'],
  ['whatsapp', null, null, 'template only'],
  ['instagram', '2027-01-11T00:00:00Z', null, 'reply time is over'],
  ['messenger', '2027-01-11T00:00:00Z', '2027-01-17T00:00:00Z', '5 days left to reply'],
])(
  'describes a %s window ending %s, extended to %s',
  (platform, replyWindowEndsAt, humanAgentWindowEndsAt, expected) => {
    expect(describeReplyWindow({ platform, replyWindowEndsAt, humanAgentWindowEndsAt }, CURRENT_TIME)).toBe(expected);
  },
);
