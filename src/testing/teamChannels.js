import { members } from './team';

export function createTeamMessage({ sequence = 1, ...fields } = {}) {
  return {
    id: `team-message-${sequence}`,
    channelId: 'channel-1',
    sequence,
    memberId: members.admin.id,
    clientMessageId: null,
    body: `Message ${sequence}`,
    attachments: [],
    mentions: [],
    createdAt: '2027-01-12T02:30:00Z',
    ...fields,
  };
}

export function createTeamChannel(fields) {
  return {
    id: 'channel-1',
    name: 'front-desk',
    archived: false,
    lastSequence: 0,
    lastReadSequence: 0,
    unreadCount: 0,
    lastMessage: null,
    ...fields,
  };
}
