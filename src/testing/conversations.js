const RECEIVED_AT = '2027-01-12T02:39:00Z';

export function createMessage(fields) {
  return {
    id: 'message-1',
    conversationId: 'conversation-1',
    sequence: 1,
    direction: 'in',
    kind: 'standard',
    senderMemberId: null,
    body: 'Hi, any slots Friday?',
    attachments: [],
    gifUrl: null,
    details: null,
    status: 'delivered',
    failureCode: null,
    isUndelivered: false,
    clientMessageId: null,
    replyTo: null,
    reaction: null,
    scheduledAt: null,
    editedAt: null,
    deletedAt: null,
    createdAt: RECEIVED_AT,
    updatedAt: RECEIVED_AT,
    revision: 1,
    ...fields,
  };
}

export function createConversation(fields) {
  const { id, direction, kind, status, body } = createMessage();
  return {
    id: 'conversation-1',
    connectionId: 'connection-1',
    platform: 'whatsapp',
    externalThreadId: '6585550101',
    displayName: 'Maya Tan',
    customerName: 'Maya Tan',
    customerId: null,
    contactPhone: '+6585550101',
    contactUsername: null,
    status: 'open',
    assigneeId: null,
    lastMessage: { id, direction, kind, status, body, attachmentKind: null, isDeleted: false },
    lastMessageAt: RECEIVED_AT,
    lastInboundAt: RECEIVED_AT,
    replyWindowEndsAt: '2027-01-13T02:39:00Z',
    humanAgentWindowEndsAt: null,
    needsReply: true,
    unreadCount: 0,
    revision: 1,
    ...fields,
  };
}
