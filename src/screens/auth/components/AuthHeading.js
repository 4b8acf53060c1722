import { View } from 'react-native';
import { HeroIcon } from '../../../components/HeroIcon';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/ThemeProvider';

export function AuthHeading({ icon, title, message }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <HeroIcon icon={icon} />
      <Text role="heading" variant="largeTitle" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.lg },
  title: { marginTop: spacing.lg },
}));
