import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/ThemeProvider';

/** The line of a thread that records the effect of a customer's STOP or START. */
export function OptOutEvent({ message }) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Text variant="caption" weight={600} color="textSecondary" isCentered>
        {message.body}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pill: {
    alignSelf: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.input,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
  },
}));
