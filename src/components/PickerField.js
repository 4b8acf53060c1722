import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { Field, useFieldBoxStyles } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like a text field, shows `valueText`, and opens a picker through `onPress`. */
export function PickerField({
  label,
  valueText,
  placeholder = 'Choose',
  icon: Icon,
  error,
  hint,
  onPress,
  disabled,
  style,
}) {
  const boxStyles = useFieldBoxStyles();
  const { colors } = useTheme();
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}: ${valueText || placeholder}`}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[boxStyles.box, error && boxStyles.invalid]}
      >
        {Icon && <Icon size={19} color={colors.accentText} />}
        <Text variant="headline" weight={400} color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText || placeholder}
        </Text>
        <ChevronDown size={18} color={colors.textSecondary} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: 12 } });
