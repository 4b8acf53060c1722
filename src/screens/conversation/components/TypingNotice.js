import PenLine from 'lucide-react-native/icons/pen-line';
import { Banner } from '../../../components/Banner';
import { useMembers } from '../../../hooks/useWorkspace';
import { getFirstName } from '../../../utils/text';
import { useTypingMemberIds } from '../hooks/useTyping';

export function TypingNotice({ conversationId }) {
  const memberIds = useTypingMemberIds(conversationId);
  const names = useMembers().flatMap(({ id, name }) => (memberIds.includes(id) ? getFirstName(name) : []));
  const message = names.length > 0 && `${names.join(' and ')} ${names.length > 1 ? 'are' : 'is'} replying`;
  return <Banner isFullWidth tone="neutral" icon={PenLine} message={message} />;
}
