import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ControlledTextField } from '../../../components/TextField';
import { createStyles } from '../../../theme/ThemeProvider';

/** Edits the field array `name`, whose items are `{ value }`. Without `addLabel`, no input can be added. */
export function TextListField({ control, name, label, addLabel, maxCount, ...inputProps }) {
  const styles = useStyles();
  const { fields, append, remove } = useFieldArray({ control, name });
  return (
    <View style={styles.list}>
      {fields.map((field, index) => {
        const inputLabel = index === 0 ? label : `${label} ${index + 1}`;
        return (
          <ControlledTextField
            key={field.id}
            control={control}
            name={`${name}.${index}.value`}
            label={index === 0 ? label : undefined}
            aria-label={inputLabel}
            trailing={
              fields.length > 1 && (
                <IconButton
                  icon={X}
                  label={`Remove ${inputLabel.toLowerCase()}`}
                  color="textSecondary"
                  size={18}
                  onPress={() => remove(index)}
                />
              )
            }
            {...inputProps}
          />
        );
      })}
      {addLabel && fields.length < maxCount ? (
        <Button variant="link" label={addLabel} onPress={() => append({ value: '' })} style={styles.addButton} />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
  addButton: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginVertical: -spacing.sm },
}));
