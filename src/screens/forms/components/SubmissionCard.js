import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { createStyles } from '../../../theme/ThemeProvider';
import { formatCount } from '../../../utils/text';
import { formatListTime } from '../../../utils/time';

export const SubmissionCard = memo(function SubmissionCard({ submission }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { timeZone } = useWorkspace();
  const { answers, createdAt, customerId, guestCount, hasConsented, name, phone, sessionId } = submission;
  const time = formatListTime(createdAt, timeZone, useCurrentTime());

  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        subtitle={`${phone} · ${time}`}
        leading={<Avatar name={name} />}
        onPress={() => navigation.navigate('Customer', { customerId })}
      />
      <View style={styles.answers}>
        {answers.map(({ label, value }, index) => (
          <View key={index}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
        <View style={styles.tags}>
          {guestCount > 0 && <Tag label={`+${formatCount(guestCount, 'guest')}`} />}
          <Tag
            label={hasConsented ? 'Agreed to WhatsApp' : 'No WhatsApp consent'}
            tone={hasConsented ? 'success' : 'neutral'}
          />
          {submission.wasAlreadyBooked && <Tag label="Already booked" tone="warning" />}
        </View>
      </View>
      {sessionId ? (
        <Button variant="link" label="View session" onPress={() => navigation.navigate('Session', { sessionId })} />
      ) : null}
    </Card>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  card: { marginBottom: spacing.md, marginHorizontal: spacing.lg },
  answers: { gap: spacing.md, padding: 14 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
