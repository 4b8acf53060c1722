import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { MAX_GUEST_COUNT } from '../../../components/sessions/GuestRow';
import { spacing } from '../../../theme/tokens';
import { formatCount } from '../../../utils/text';
import { CustomerPickerSheet } from '../../customers/components/CustomerPickerSheet';
import { AttendeeCard } from '../components/AttendeeCard';
import { SeatMeter } from '../components/SeatMeter';
import { addAttendee, countSeats, listAttendees, removeAttendee, setGuestCount } from './attendeeChanges';
import { parseCapacity } from './sessionForm';

/** At the default text size. In a narrower window the stepper would leave no room for the name. */
const MIN_SINGLE_LINE_WIDTH = 375;

function AttendeeEditorRow({ attendee: { name, guestCount }, onChangeGuestCount, onRemove }) {
  const { width, fontScale } = useWindowDimensions();
  const guestsText = guestCount > 0 ? formatCount(guestCount, 'guest') : 'No guests';
  const controls = (
    <View style={styles.controls}>
      <Stepper label={`guests of ${name}`} value={guestCount} max={MAX_GUEST_COUNT} onChange={onChangeGuestCount} />
      <IconButton icon={X} label={`Remove ${name}`} color="textSecondary" size={18} onPress={onRemove} />
    </View>
  );
  if (width >= MIN_SINGLE_LINE_WIDTH * fontScale) {
    return <ListRow title={name} subtitle={guestsText} style={styles.row} trailing={controls} />;
  }
  return (
    <View style={styles.stackedRow}>
      <Text weight={600} style={styles.name}>
        {name}
      </Text>
      <View style={styles.controls}>
        <Text variant="footnote" color="textSecondary" style={styles.guests}>
          {guestsText}
        </Text>
        {controls}
      </View>
    </View>
  );
}

/** Edits the attendees over the session's current `bookings`. */
export function AttendeesField({ control, bookings }) {
  const [isPicking, setIsPicking] = useState(false);
  const { value: changes, onChange } = useController({ control, name: 'attendeeChanges' }).field;
  const capacity = parseCapacity(useWatch({ control, name: 'capacity' }));
  const attendees = listAttendees(changes, bookings);
  const usedSeatCount = countSeats(attendees);

  return (
    <Section
      title="Attendees"
      action={{ label: 'Add', 'aria-label': 'Add attendee', onPress: () => setIsPicking(true) }}
    >
      {usedSeatCount <= capacity && <SeatMeter usedSeatCount={usedSeatCount} capacity={capacity} />}
      {usedSeatCount > capacity && (
        <Banner message={`Session full: ${usedSeatCount} places are needed. Raise the capacity or remove someone.`} />
      )}
      {attendees.length > 0 && (
        <AttendeeCard
          title="Attendees"
          items={attendees}
          getName={(attendee) => attendee.name}
          renderRow={(attendee) => (
            <AttendeeEditorRow
              key={attendee.customerId}
              attendee={attendee}
              onChangeGuestCount={(guestCount) => onChange(setGuestCount(changes, attendee, guestCount))}
              onRemove={() => onChange(removeAttendee(changes, attendee))}
            />
          )}
        />
      )}
      <CustomerPickerSheet
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        title="Add an attendee"
        excludedIds={attendees.map((attendee) => attendee.customerId)}
        onSelect={(customer) => onChange(addAttendee(changes, customer, bookings))}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  stackedRow: { paddingBottom: spacing.sm, paddingLeft: 14, paddingRight: spacing.xs, paddingTop: spacing.md },
  name: { marginBottom: spacing.xs, paddingRight: spacing.sm, textAlign: 'left' },
  guests: { flex: 1 },
  controls: { alignItems: 'center', flexDirection: 'row' },
});
