import Ban from 'lucide-react-native/icons/ban';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Bubble } from '../../../components/chat/Bubble';
import { MessageBody } from '../../../components/chat/MessageBody';
import { useTheme } from '../../../theme/ThemeProvider';
import { PLATFORM_NAMES } from '../../../utils/platforms';
import { ThreadContext } from '../ThreadContext';

/** Stands for a message that was unsent, or whose kind the platform does not share. */
export function PlaceholderBubble({ message }) {
  const { colors } = useTheme();
  const { platform } = use(ThreadContext);
  const Icon = message.deletedAt ? Ban : CircleQuestionMark;
  return (
    <Bubble tone="placeholder" isOutbound={message.direction === 'out'} hasControls={message.attachments.length > 0}>
      <View style={styles.row}>
        <View>
          <Icon size={16} color={colors.textSecondary} />
        </View>
        <Text variant="footnote" color="textSecondary" style={styles.text}>
          {message.deletedAt
            ? 'This message was unsent'
            : `This kind of ${PLATFORM_NAMES[platform]} message can't be shown here`}
        </Text>
      </View>
      {!message.deletedAt && <MessageBody message={message} tone="inbound" />}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 8, paddingHorizontal: 11, paddingVertical: 8 },
  text: { flexShrink: 1 },
});
