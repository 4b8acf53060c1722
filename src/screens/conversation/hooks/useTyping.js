import { useEffect, useRef, useState } from 'react';
import { useCurrentMember } from '../../../hooks/useWorkspace';
import { useSocketEvent } from '../../../realtime/RealtimeProvider';
import { useReportTypingMutation } from '../../../redux/api/conversationsApi';

const REPORT_INTERVAL_MS = 3000;
export const TYPING_TIMEOUT_MS = 7000;

/** Returns a function to call on each keystroke; it tells the team at most once per interval. */
export function useReportTyping(conversationId) {
  const [reportTyping] = useReportTypingMutation({ selectFromResult: () => ({}) });
  const reportTimeRef = useRef(0);

  return function handleKeystroke() {
    if (Date.now() - reportTimeRef.current >= REPORT_INTERVAL_MS) {
      reportTimeRef.current = Date.now();
      reportTyping({ conversationId });
    }
  };
}

/** Returns the ids of the other members who are typing a reply in the conversation. */
export function useTypingMemberIds(conversationId) {
  const currentMemberId = useCurrentMember().id;
  // Ordered by expiry.
  const [typists, setTypists] = useState([]);
  const omitMember = (list, memberId) => list.filter((typist) => typist.memberId !== memberId);

  useSocketEvent('conversation:typing', ({ conversationId: eventConversationId, memberId }) => {
    if (eventConversationId === conversationId && memberId !== currentMemberId) {
      const expiresAt = Date.now() + TYPING_TIMEOUT_MS;
      setTypists((list) => [...omitMember(list, memberId), { memberId, expiresAt }]);
    }
  });

  useSocketEvent('message:new', ({ message }) => {
    if (message.conversationId === conversationId) {
      setTypists((list) => omitMember(list, message.senderMemberId));
    }
  });

  useEffect(() => {
    const timer = typists[0] && setTimeout(() => setTypists(typists.slice(1)), typists[0].expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [typists]);

  return typists.map(({ memberId }) => memberId);
}
