import { useState } from 'react';
import { PickerPanel } from '../../src/components/PickerPanel';
import { useTheme } from '../../src/theme/ThemeProvider';
import { fontFamilies } from '../../src/theme/fonts';

/** Stands in for src/services/DatePicker.js with the browser's date and time inputs. */
export function BrowserDatePicker({ mode, title, value, minimumDate, onSelect, onCancel }) {
  const { colors, radii, spacing } = useTheme();
  const [inputValue, setInputValue] = useState(value);
  const inputStyle = {
    background: colors.surfaceRaised,
    border: 'none',
    borderRadius: radii.input,
    color: colors.text,
    font: `28px ${fontFamilies[600]}`,
    margin: spacing.xl,
    outlineColor: colors.accent,
    padding: spacing.lg,
  };
  return (
    <PickerPanel title={title} onCancel={onCancel} onDone={() => onSelect(inputValue || value)}>
      <input
        type={mode}
        aria-label="Picker value"
        min={minimumDate}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={inputValue}
        onChange={(event) => setInputValue(event.target.value)}
        style={inputStyle}
      />
    </PickerPanel>
  );
}
