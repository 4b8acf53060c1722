import { use } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { fontFamilies } from '../theme/fonts';
import { MAX_FONT_SCALE } from '../theme/tokens';
import { IsInSheetContext } from './Sheet';

/** A themed input without an outline. Inside a Sheet it moves the sheet above the keyboard. */
export function TextInput({ style, ...props }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { SheetTextInput } = useServices();
  const Input = use(IsInSheetContext) ? SheetTextInput : NativeTextInput;
  return (
    <Input
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      // The default closes the keyboard before the next field opens it again.
      submitBehavior={props.enterKeyHint === 'next' ? 'submit' : undefined}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    color: colors.text,
    fontFamily: fontFamilies[400],
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
}));
