import { skipToken } from '@reduxjs/toolkit/query';
import UserRound from 'lucide-react-native/icons/user-round';
import { use, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { OptionRow } from '../../../components/OptionSheet';
import { PickerField } from '../../../components/PickerField';
import { Sheet } from '../../../components/Sheet';
import { MembersContext, useWorkspace } from '../../../hooks/useWorkspace';
import { useListStaffAvailabilityQuery } from '../../../redux/api/generated/endpoints';
import { toggleItem } from '../../../utils/toggleItem';
import { RowCard } from './RowCard';
import { formatConflictReason } from './conflictText';
import { findPeriodError } from './sessionForm';

function StaffRow({ member, reason, isSelected, onPress }) {
  return (
    <OptionRow
      role="checkbox"
      title={member.name}
      subtitle={reason ?? (member.availability && 'Available')}
      leading={<Avatar name={member.name} />}
      trailing={<Checkbox isChecked={isSelected} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

/** Chooses staff. It explains who is bookable at the form's time; the server decides when the session is saved. */
export function StaffField({ form, sessionId }) {
  const { timeZone } = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'staffIds' });
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const query = useListStaffAvailabilityQuery(findPeriodError({ start, end }) ? skipToken : { start, end, sessionId });

  // A removed member stays listed while assigned, so that they can be unassigned.
  const members = use(MembersContext)
    .filter((member) => !member.removedAt || field.value.includes(member.id))
    .map((member) => ({
      ...member,
      availability: query.currentData?.items.find((item) => item.memberId === member.id),
    }));
  const getReason = ({ availability }) =>
    availability?.conflict && formatConflictReason(availability.conflict, timeZone);
  const selectedMembers = members.filter((member) => field.value.includes(member.id));
  const conflictText = selectedMembers
    .filter(getReason)
    .map((member) => `${member.name}: ${getReason(member)}`)
    .join('\n');

  return (
    <>
      <PickerField
        label="Staff"
        icon={UserRound}
        placeholder="No staff yet"
        valueText={selectedMembers.map((member) => member.name).join(', ')}
        error={fieldState.error?.message ?? conflictText}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title="Staff">
        <Banner
          tone="warning"
          message={query.isError && "Couldn't check who is available."}
          action={{ label: 'Retry', onPress: query.refetch }}
        />
        <RowCard
          items={[...members.filter((member) => !getReason(member)), ...members.filter(getReason)]}
          renderRow={(member) => (
            <StaffRow
              key={member.id}
              member={member}
              reason={getReason(member)}
              isSelected={field.value.includes(member.id)}
              onPress={() => field.onChange(toggleItem(field.value, member.id))}
            />
          )}
        />
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
