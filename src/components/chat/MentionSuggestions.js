import { Avatar } from '../Avatar';
import { Chip, ChipRow } from '../Chip';

export function MentionSuggestions({ members, onSelect }) {
  return (
    <ChipRow>
      {members.map((member) => (
        <Chip
          key={member.id}
          label={member.name}
          aria-label={`Mention ${member.name}`}
          leading={<Avatar name={member.name} size={22} />}
          onPress={() => onSelect(member)}
        />
      ))}
    </ChipRow>
  );
}
