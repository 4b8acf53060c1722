import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { formatHours } from '../../../components/sessions/sessionText';
import { useMembers, useWorkspace } from '../../../hooks/useWorkspace';
import { spacing } from '../../../theme/tokens';
import { formatCount, getFirstName } from '../../../utils/text';
import { formatTimeRange } from '../../../utils/time';

function formatAvailability({ availableSeatCount, staffIds }, members) {
  if (availableSeatCount !== null) {
    return `${formatCount(availableSeatCount, 'place')} left`;
  }
  const names = members.filter(({ id }) => staffIds.includes(id)).map(({ name }) => getFirstName(name));
  return `Free with ${names.join(' or ')}`;
}

/** An open slot, which can be ticked to offer it, or booked. */
export const SlotRow = memo(function SlotRow({ slot, isSelected, onToggle, onBook }) {
  const { timeZone } = useWorkspace();
  const availability = formatAvailability(slot, useMembers());
  const description = `${slot.serviceName}, ${formatTimeRange(slot.start, slot.end, timeZone)}`;
  return (
    <View style={styles.row}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`Offer ${description}, ${availability}`}
        title={formatHours(slot, timeZone)}
        subtitle={`${slot.serviceName} · ${availability}`}
        leading={<Checkbox isChecked={isSelected} />}
        hasChevron={false}
        isFullWidth
        onPress={() => onToggle(slot)}
        style={styles.details}
      />
      <Chip label="Book" aria-label={`Book ${description}`} isHighlighted onPress={() => onBook(slot)} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.lg },
  details: { flex: 1 },
});
