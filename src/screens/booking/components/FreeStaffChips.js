import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { useMembers } from '../../../hooks/useWorkspace';

/** Chooses who takes a free time, among `staffIds`. */
export function FreeStaffChips({ staffIds, selectedId, onSelect }) {
  const members = useMembers().filter((member) => staffIds.includes(member.id));
  return (
    <Field label="With">
      <ChipGroup>
        {members.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            label={name}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
