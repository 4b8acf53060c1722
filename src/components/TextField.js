import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { Field, useFieldBoxStyles } from './Field';
import { TextInput } from './TextInput';

/** Other props go to the TextInput. `trailing` is an element at the end of the box, such as an IconButton. */
export function TextField({
  label,
  error,
  hint,
  icon: Icon,
  iconColor = 'accentText',
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const boxStyles = useFieldBoxStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, error && boxStyles.invalid]}>
        {Icon && <Icon size={19} color={colors[iconColor]} />}
        <TextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

/** A TextField bound to the react-hook-form field `name`. */
export function ControlledTextField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { alignSelf: 'stretch', flex: 1, minWidth: 0, paddingVertical: 12 },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  trailing: { marginRight: -12 },
});
