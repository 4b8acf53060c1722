import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash-2';
import { get, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ControlledSwitchRow } from '../../../components/ControlledSwitchRow';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { ControlledTextField } from '../../../components/TextField';
import { createStyles } from '../../../theme/ThemeProvider';
import { FIELD_TYPES } from '../formDefinition';
import { GuestLimitRow, ServiceChoices } from './PickerSettings';

/** One field of the builder. `name` is its path in the form's values. */
export function FieldCard({ control, name, isExpanded, onToggle, onMoveUp, onMoveDown, onRemove }) {
  const styles = useStyles();
  const { allowGuests, label, required, type } = useWatch({ control, name });
  const hasError = Boolean(get(useFormState({ control }).errors, name));
  const { hue, icon, name: typeName } = FIELD_TYPES[type];
  const title = label.trim() || 'New question';
  const isPicker = type === 'sessionPicker';

  const header = (
    <ListRow
      key="header"
      aria-expanded={isExpanded}
      icon={icon}
      hue={hue}
      title={title}
      subtitle={`${typeName} · ${required ? 'Required' : 'Optional'}`}
      trailing={hasError ? <Tag label="Needs a fix" tone="danger" /> : null}
      hasChevron={!isExpanded}
      onPress={onToggle}
    />
  );
  if (!isExpanded) {
    return <Card>{header}</Card>;
  }
  return (
    <Card>
      {header}
      <View style={styles.inputs}>
        <ControlledTextField control={control} name={`${name}.label`} label="Question" />
        {type === 'choice' && (
          <ControlledTextField
            control={control}
            name={`${name}.optionsText`}
            label="Options"
            hint="One per line."
            multiline
          />
        )}
        {isPicker && <ServiceChoices control={control} name={`${name}.serviceIds`} />}
      </View>
      <ControlledSwitchRow control={control} name={`${name}.required`} title="Required" />
      {isPicker && (
        <ControlledSwitchRow
          control={control}
          name={`${name}.allowGuests`}
          title="Allow guests"
          subtitle="Each guest takes a place"
        />
      )}
      {isPicker && allowGuests && <GuestLimitRow control={control} name={`${name}.maxGuests`} />}
      <View style={styles.toolbar}>
        <IconButton icon={ArrowUp} label={`Move ${title} up`} size={20} disabled={!onMoveUp} onPress={onMoveUp} />
        <IconButton
          icon={ArrowDown}
          label={`Move ${title} down`}
          size={20}
          disabled={!onMoveDown}
          onPress={onMoveDown}
        />
        <IconButton
          icon={Trash}
          label={`Remove ${title}`}
          size={20}
          color="danger"
          onPress={onRemove}
          style={styles.remove}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  inputs: { gap: spacing.md, padding: 14 },
  toolbar: { flexDirection: 'row', padding: spacing.xs },
  remove: { marginLeft: 'auto' },
}));
