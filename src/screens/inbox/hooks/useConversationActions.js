import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../../../components/Toast';
import { applyConversation, cacheConversation, conversationsApi } from '../../../redux/api/conversationsApi';
import { getErrorMessage } from '../../../utils/errorMessages';

const { markConversationRead, markConversationUnread, updateConversation } = conversationsApi.endpoints;

/** Returns the actions of a row. The object is stable, so that it does not defeat the rows' memoization. */
export function useConversationActions() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();

  return useMemo(() => {
    /** Shows `changes` at once, and restores `conversation` if the request fails. Resolves to the response. */
    async function saveChanges(conversation, changes, endpoint, args) {
      dispatch(applyConversation({ ...conversation, ...changes }));
      const request = endpoint.initiate({ conversationId: conversation.id, ...args }, { track: false });
      const { data, error } = await dispatch(request);
      if (error) {
        dispatch(applyConversation(conversation));
        showToast({ message: getErrorMessage(error), tone: 'danger' });
      }
      return data;
    }

    function saveUpdate(conversation, conversationUpdate) {
      return saveChanges(conversation, conversationUpdate, updateConversation, { conversationUpdate });
    }

    return {
      open(conversation) {
        dispatch(cacheConversation(conversation));
        const messageId = conversation.matchedMessage?.id;
        navigation.navigate('Conversation', { conversationId: conversation.id, ...(messageId && { messageId }) });
      },

      async toggleArchived(conversation) {
        const isArchiving = conversation.status === 'open';
        const saved = await saveUpdate(conversation, { status: isArchiving ? 'archived' : 'open' });
        if (saved) {
          showToast({
            message: isArchiving ? 'Conversation archived' : 'Moved to open',
            action: { label: 'Undo', onPress: () => saveUpdate(saved, { status: conversation.status }) },
          });
        }
      },

      toggleUnread(conversation) {
        if (conversation.unreadCount === 0) {
          return saveChanges(conversation, { unreadCount: 1 }, markConversationUnread);
        }
        const conversationReadMark = { lastReadMessageId: conversation.lastMessage.id };
        return saveChanges(conversation, { unreadCount: 0 }, markConversationRead, { conversationReadMark });
      },

      assign: (conversation, assigneeId) => saveUpdate(conversation, { assigneeId }),
    };
  }, [dispatch, navigation, showToast]);
}
