import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { PlatformIcon } from '../../../components/PlatformIcon';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useCurrentMember } from '../../../hooks/useWorkspace';
import { PLATFORM_NAMES, PLATFORMS } from '../../../utils/platforms';
import { DEFAULT_FILTERS } from '../filters';

const PLATFORM_OPTIONS = [
  { label: 'Any channel' },
  ...PLATFORMS.map((platform) => ({
    label: PLATFORM_NAMES[platform],
    value: platform,
    leading: <PlatformIcon platform={platform} size={18} />,
  })),
];
const STATUS_OPTIONS = [
  { label: 'Open', value: 'open' },
  { label: 'Archived', value: 'archived' },
];

function ChoiceSection({ title, options, value, onChange }) {
  return (
    <Section title={title}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

/** Each choice applies at once. */
export function FilterSheet({ isVisible, onClose, filters, onChange }) {
  const assigneeOptions = [
    { label: 'Anyone' },
    { label: 'Me', value: useCurrentMember().id },
    { label: 'Unassigned', value: 'unassigned' },
  ];
  const bindChoice = (name) => ({ value: filters[name], onChange: (value) => onChange({ ...filters, [name]: value }) });
  const bindSwitch = (name) => ({
    value: Boolean(filters[name]),
    onValueChange: (isOn) => onChange({ ...filters, [name]: isOn || undefined }),
  });

  function resetFilters() {
    onChange(DEFAULT_FILTERS);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Filters">
      <Card>
        <SwitchRow title="Unread" {...bindSwitch('unread')} />
        <SwitchRow title="Needs a reply" subtitle="The customer wrote last" {...bindSwitch('needsReply')} />
      </Card>
      <ChoiceSection title="Channel" options={PLATFORM_OPTIONS} {...bindChoice('platform')} />
      <ChoiceSection title="Assigned to" options={assigneeOptions} {...bindChoice('assignee')} />
      <ChoiceSection title="Status" options={STATUS_OPTIONS} {...bindChoice('status')} />
      <Button label="Show conversations" onPress={onClose} />
      <Button label="Reset filters" variant="link" onPress={resetFilters} />
    </Sheet>
  );
}
