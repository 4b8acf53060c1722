import Lock from 'lucide-react-native/icons/lock';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Bubble } from '../../../components/chat/Bubble';
import { MessageText } from '../../../components/chat/MessageText';
import { hasLink } from '../../../components/chat/textSegments';
import { useCurrentMember, useMember, useMembers } from '../../../hooks/useWorkspace';
import { useTheme } from '../../../theme/ThemeProvider';
import { getFirstName } from '../../../utils/text';
import { ThreadContext } from '../ThreadContext';

export function InternalNote({ message }) {
  const { colors } = useTheme();
  const { showActions } = use(ThreadContext);
  const members = useMembers();
  const currentMember = useCurrentMember();
  const author = useMember(message.outboxEntry ? currentMember.id : message.senderMemberId);
  return (
    <Bubble tone="note" isOutbound hasControls={hasLink(message.body)} onLongPress={() => showActions(message)}>
      <View style={styles.note}>
        <View style={styles.heading}>
          <Lock size={13} color={colors.warning} />
          <Text variant="label" weight={700} color="warning" numberOfLines={1} style={styles.title}>
            {author ? `Team note · ${getFirstName(author.name)}` : 'Team note'}
          </Text>
        </View>
        <MessageText text={message.body} members={members} color="warning" />
      </View>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  note: { gap: 2, paddingHorizontal: 10, paddingVertical: 7 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 5 },
  title: { flexShrink: 1 },
});
