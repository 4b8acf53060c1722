import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Dialog';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useScheduleAction } from '../../../components/sessions/useScheduleRequest';
import { useBookWaitlistEntryMutation, useRemoveWaitlistEntryMutation } from '../../../redux/api/generated/endpoints';
import { spacing } from '../../../theme/tokens';
import { formatCount } from '../../../utils/text';
import { AttendeeCard } from '../components/AttendeeCard';

function WaitlistRow({ entry, onPress }) {
  const confirm = useConfirm();
  const action = useScheduleAction();
  const [bookEntry] = useBookWaitlistEntryMutation();
  const [removeEntry] = useRemoveWaitlistEntryMutation();
  const { id: entryId, customerName: name, guestCount, fits } = entry;

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: 'Remove from the waitlist?',
      message: `${name} will lose their turn.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await action.send(() => removeEntry({ entryId }), { successMessage: `Removed ${name} from the waitlist` });
    }
  }

  return (
    <View style={styles.row}>
      <ListRow
        title={name}
        subtitle={`${fits ? 'Fits now ·' : 'Needs'} ${formatCount(guestCount + 1, 'place')}`}
        leading={<Avatar name={name} />}
        hasChevron={false}
        onPress={onPress}
        style={styles.details}
      />
      {fits && (
        <Button
          variant="link"
          label="Book"
          aria-label={`Book ${name}`}
          isBusy={action.pendingName === 'book'}
          onPress={() => action.send(() => bookEntry({ entryId }), { name: 'book', successMessage: `Booked ${name}` })}
        />
      )}
      <IconButton icon={X} label={`Remove ${name}`} color="textSecondary" size={18} onPress={confirmRemoval} />
    </View>
  );
}

export function Waitlist({ session }) {
  const navigation = useNavigation();
  const openCustomer = ({ customerId }) => navigation.navigate('Customer', { customerId }, { pop: true });
  return (
    <Section title="Waitlist">
      <AttendeeCard
        title="Waitlist"
        getName={(entry) => entry.customerName}
        items={session.waitlist}
        renderRow={(entry) => <WaitlistRow key={entry.id} entry={entry} onPress={() => openCustomer(entry)} />}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.sm },
  details: { flex: 1, paddingRight: spacing.xs },
});
