import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';

export function BookingEvent({ message }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openSession = () => navigation.navigate('Session', { sessionId: message.details.sessionId });
  return (
    <Touchable accessibilityHint="Opens the session" onPress={openSession} style={styles.target}>
      <View style={styles.pill}>
        <Text variant="caption" weight={600} color="success" isCentered>
          {message.body}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { alignSelf: 'center', justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_SIZE },
  pill: {
    backgroundColor: colors.successSurface,
    borderRadius: radii.input,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
  },
}));
