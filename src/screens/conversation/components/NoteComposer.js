import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Composer } from '../../../components/chat/Composer';
import { useCurrentMember, useMembers } from '../../../hooks/useWorkspace';
import { limits } from '../../../redux/api/generated/limits';
import { createStyles, useTheme } from '../../../theme/ThemeProvider';

/** A note has its own draft, so that its text can never be sent as a reply. */
export function NoteComposer({ conversationId, onQueue, onClose }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const currentMember = useCurrentMember();
  const colleagues = useMembers().filter(({ id }) => id !== currentMember.id);
  return (
    <Composer
      threadId={`${conversationId}.note`}
      destination={{ type: 'note', id: conversationId }}
      maxLength={limits.InternalNoteCreate.body.maxLength}
      mentionableMembers={colleagues}
      sendLabel="Add note"
      inputProps={{ 'aria-label': 'Team note', placeholder: 'Type @ to mention someone', autoFocus: true }}
      inputStyle={styles.input}
      onQueue={onQueue}
    >
      <View style={styles.heading}>
        <Lock size={15} color={colors.warning} />
        <Text variant="label" color="warning" style={styles.title}>
          Team note · only your team sees this
        </Text>
        <IconButton icon={X} label="Close note" color="textSecondary" size={20} onPress={onClose} />
      </View>
    </Composer>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  heading: { alignItems: 'center', flexDirection: 'row', gap: 6, paddingLeft: spacing.xl, paddingRight: spacing.md },
  title: { flex: 1 },
  input: { backgroundColor: colors.warningSurface, borderColor: colors.warning },
}));
