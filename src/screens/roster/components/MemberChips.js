import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Chip, ChipRow } from '../../../components/Chip';
import { useMembers } from '../../../hooks/useWorkspace';
import { getFirstName } from '../../../utils/text';

/** The member who is selected at first leads the row, so that their chip is in view. */
export function MemberChips({ selectedId, onSelect }) {
  const members = useMembers();
  const [leadingId] = useState(selectedId);
  const orderedMembers = [...members].sort((first, second) => (second.id === leadingId) - (first.id === leadingId));

  function getLabel({ id, name }) {
    const isAmbiguous = members.some((other) => other.id !== id && getFirstName(other.name) === getFirstName(name));
    return isAmbiguous ? name : getFirstName(name);
  }

  return (
    <ChipRow>
      {orderedMembers.map((member) => (
        <Chip
          key={member.id}
          label={getLabel(member)}
          leading={<Avatar name={member.name} size={24} />}
          isSelected={member.id === selectedId}
          onPress={() => onSelect(member.id)}
        />
      ))}
    </ChipRow>
  );
}
