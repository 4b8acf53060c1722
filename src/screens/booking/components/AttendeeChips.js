import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { CustomerPickerSheet } from '../../customers/components/CustomerPickerSheet';

/** Shows `choice`, a useAttendeeChoice result, and offers any other or new customer. */
export function AttendeeChips({ choice, style }) {
  const [isPicking, setIsPicking] = useState(false);
  const { attendee, candidates, phone, selectAttendee } = choice;
  return (
    <Field label="Who is it for?" hint={attendee?.id === null && 'Booking adds them to your customers.'} style={style}>
      <ChipGroup>
        {candidates.map((candidate) => (
          <Chip
            key={candidate.id ?? 'sender'}
            role="radio"
            aria-checked={candidate.id === attendee?.id}
            label={candidate.name}
            isSelected={candidate.id === attendee?.id}
            onPress={() => selectAttendee(candidate)}
          />
        ))}
        <Chip label="Someone else" icon={UserRoundPlus} onPress={() => setIsPicking(true)} />
      </ChipGroup>
      <CustomerPickerSheet
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        title="Who is it for?"
        suggestedPhone={phone}
        onSelect={selectAttendee}
      />
    </Field>
  );
}
