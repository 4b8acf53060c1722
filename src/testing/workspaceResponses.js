import { createConnection } from './connections';
import { createThreadPage } from './conversationScreen';
import { createConversation, createMessage } from './conversations';
import { createCustomer } from './customers';
import { createBooking, createSession, reformer, respondWithSessions } from './sessions';
import { createPage, members, workspace } from './team';
import { createTeamChannel, createTeamMessage } from './teamChannels';

const NOTICE_KINDS = ['confirmation', 'reminder', 'move', 'cancellation'];
const CREATED_AT = '2027-01-12T02:00:00Z';

const form = {
  id: 'form-1',
  title: 'Trial class',
  description: '',
  fields: [],
  active: true,
  publicUrl: 'http://api.test/f/trial',
  submissionCount: 0,
};
const notification = {
  id: 'notification-1',
  kind: 'booking',
  title: 'New booking',
  text: 'Maya Tan booked Reformer Basics',
  read: false,
  targetType: 'session',
  targetId: 'session-1',
  createdAt: CREATED_AT,
};
const rosterBlock = {
  id: 'block-1',
  weekday: 0,
  startTime: '09:00',
  endTime: '12:00',
  forBooking: true,
  forRostering: true,
};

/** Answers the requests that the screens of a workspace send when they open, with one record of each kind. */
export function createWorkspaceResponses() {
  const conversation = createConversation();
  const session = createSession({
    start: '2027-01-12T03:00:00Z',
    end: '2027-01-12T04:00:00Z',
    bookings: [createBooking()],
  });
  return {
    'GET /account/invitations': createPage([]),
    'GET /account/password': { hasPassword: true, requiresCurrentPassword: true },
    'GET /ai-voice': { tone: 'Warm.', samplePhrases: '', isDraftConfigured: true },
    'GET /canned-responses': createPage([{ id: 'response-1', title: 'Directions', body: 'Level 2.' }]),
    'GET /connections': createPage([createConnection()]),
    'GET /conversations': createPage([conversation]),
    'GET /conversations/conversation-1': conversation,
    'GET /conversations/conversation-1/messages': createThreadPage([createMessage()]),
    'GET /conversations/conversation-1/read-cursor': { lastReadMessageId: null, scrollMessageId: null },
    'GET /conversations/summary': { unreadCount: 1, needsReplyCount: 1, hasConversations: true, hasConnection: true },
    'GET /customers': createPage([createCustomer()]),
    'GET /customers/count': { count: 1 },
    'GET /customers/customer-1': createCustomer(),
    'GET /customers/customer-1/booking-summary': { nextBooking: null, pastCount: 1 },
    'GET /customers/customer-1/bookings': createPage([createBooking({ session })]),
    'GET /file-rules': createPage([]),
    'GET /forms': createPage([form]),
    'GET /forms/form-1': form,
    'GET /forms/form-1/submissions': createPage([]),
    'GET /invitations': createPage([]),
    [`GET /members/${members.owner.id}/roster`]: { blocks: [rosterBlock], exceptions: [], affectedSessions: [] },
    'GET /notice-settings': {
      connectionId: 'connection-1',
      enabledKinds: NOTICE_KINDS,
      reminderLeadHours: 24,
      templates: NOTICE_KINDS.map((kind) => ({ kind, status: 'approved', exampleText: 'Hi Maya' })),
    },
    'GET /notifications': createPage([notification]),
    'GET /notifications/unread-count': { count: 1 },
    'GET /services': createPage([reformer]),
    'GET /session-alerts': createPage([]),
    'GET /sessions': respondWithSessions([session]),
    'GET /sessions/session-1': session,
    'GET /sessions/session-1/unreached-customers': createPage([]),
    'GET /staff-availability': createPage([]),
    'GET /team-channels': createPage([createTeamChannel({ lastSequence: 1, lastReadSequence: 1 })]),
    'GET /team-channels/channel-1/messages': createPage([createTeamMessage()]),
    'GET /unreached-customers': createPage([]),
    'GET /workspaces': createPage([{ ...workspace, role: 'owner' }]),
  };
}
