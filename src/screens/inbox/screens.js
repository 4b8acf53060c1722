import { ConversationScreen } from '../conversation/ConversationScreen';

export const inboxScreens = {
  Conversation: {
    component: ConversationScreen,
    path: 'conversations/:conversationId',
    getId: ({ params }) => params.conversationId,
  },
};
