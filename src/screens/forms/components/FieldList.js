import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { hues } from '../../../theme/tokens';
import { createField, FIELD_TYPES, formLimits } from '../formDefinition';
import { FieldCard } from './FieldCard';

export function FieldList({ control }) {
  const { fields, append, move, remove } = useFieldArray({ control, name: 'fields' });
  const [expandedKey, setExpandedKey] = useState(null);
  const [isChoosingType, setIsChoosingType] = useState(false);
  const hasSessionPicker = fields.some((field) => field.type === 'sessionPicker');

  function addField(type) {
    const field = createField(type);
    append(field, { shouldFocus: false });
    setExpandedKey(field.key);
  }

  const typeActions = Object.entries(FIELD_TYPES)
    .filter(([type]) => type !== 'sessionPicker' || !hasSessionPicker)
    .map(([type, { name, ...row }]) => ({ ...row, label: name, onPress: () => addField(type) }));

  return (
    <Section title="Fields" footer={!hasSessionPicker && 'To take bookings, add a Session picker.'}>
      <Card>
        <ListRow icon={Lock} hue={hues.amber} title="Name and mobile number" subtitle="Every form asks for these" />
      </Card>
      {fields.map((field, index) => (
        <FieldCard
          key={field.id}
          control={control}
          name={`fields.${index}`}
          isExpanded={field.key === expandedKey}
          onToggle={() => setExpandedKey(field.key === expandedKey ? null : field.key)}
          onMoveUp={index > 0 ? () => move(index, index - 1) : undefined}
          onMoveDown={index < fields.length - 1 ? () => move(index, index + 1) : undefined}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < formLimits.fields.maxItems && (
        <Button label="Add a field" variant="secondary" icon={Plus} onPress={() => setIsChoosingType(true)} />
      )}
      <ActionSheet
        isVisible={isChoosingType}
        onClose={() => setIsChoosingType(false)}
        title="Add a field"
        actions={typeActions}
      />
    </Section>
  );
}
