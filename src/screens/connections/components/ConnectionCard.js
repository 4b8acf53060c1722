import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { PlatformIcon } from '../../../components/PlatformIcon';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { createStyles, useTheme } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { PLATFORM_NAMES } from '../../../utils/platforms';
import { describeProblem } from '../connectionProblems';

const STATUS_TAGS = {
  connected: { label: 'Connected', tone: 'success' },
  error: { label: 'Needs attention', tone: 'danger' },
  disconnected: { label: 'Disconnected', tone: 'neutral' },
};

export function ConnectionCard({ connection, isBusy, onReconnect, onOpenMenu }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { platform, name, handle, status } = connection;
  const problem = describeProblem(connection, useWorkspace().timeZone);
  const platformName = PLATFORM_NAMES[platform];
  return (
    <Card isPadded>
      <View style={styles.header}>
        <PlatformIcon platform={platform} size={44} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant="headline">{platformName}</Text>
            <Tag {...STATUS_TAGS[status]} />
          </View>
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {handle ?? name}
          </Text>
        </View>
        {isBusy ? (
          <ActivityIndicator color={colors.accentText} style={styles.trailing} />
        ) : (
          <IconButton
            icon={Ellipsis}
            label={`${platformName} options for ${handle ?? name}`}
            color="textSecondary"
            onPress={onOpenMenu}
            style={styles.trailing}
          />
        )}
      </View>
      {problem && <Banner tone={problem.tone} message={problem.message} />}
      {problem?.canReconnect && (
        <Button label="Reconnect" aria-label={`Reconnect ${platformName}`} onPress={onReconnect} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  titleRow: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  trailing: { marginRight: -spacing.sm, width: MIN_TOUCH_SIZE },
}));
