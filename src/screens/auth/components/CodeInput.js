import { useRef } from 'react';
import OtpTextInput from 'react-native-otp-textinput';
import { limits } from '../../../redux/api/generated/limits';
import { createStyles, useTheme } from '../../../theme/ThemeProvider';
import { fontFamilies } from '../../../theme/fonts';

export const CODE_LENGTH = limits.CodeLogin.code.maxLength;

export function CodeInput({ onChange, isInvalid }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const inputRef = useRef(null);

  // A paste or autofill arrives in one cell, and the library would keep only its first digit.
  function distributeDigits(text) {
    if (text.length >= CODE_LENGTH) {
      inputRef.current.setValue(text.slice(-CODE_LENGTH), true);
    }
  }

  return (
    <OtpTextInput
      ref={inputRef}
      aria-label="Code digit"
      autoComplete="one-time-code"
      autoFocus
      containerStyle={styles.cells}
      handleCellTextChange={distributeDigits}
      handleTextChange={onChange}
      inputCount={CODE_LENGTH}
      keyboardAppearance={scheme}
      keyboardType="number-pad"
      maxFontSizeMultiplier={1.3}
      maxLength={CODE_LENGTH}
      offTintColor={isInvalid ? colors.danger : colors.border}
      selectionColor={colors.accent}
      selectTextOnFocus
      textInputStyle={styles.cell}
      tintColor={colors.accentText}
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  cells: { gap: 6 },
  cell: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderRadius: radii.input,
    borderWidth: 1,
    color: colors.text,
    flex: 1,
    fontFamily: fontFamilies[600],
    fontWeight: 'normal',
    height: 58,
    margin: 0,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
