import { useState } from 'react';
import { useController } from 'react-hook-form';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

/** Binds the react-hook-form field `name` to one of `options`; see OptionSheet. */
export function SelectField({ control, name, label, options, searchPlaceholder, onSelect, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueText={options.find((option) => option.value === field.value)?.label ?? field.value}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        selectedValue={field.value}
        searchPlaceholder={searchPlaceholder}
        onSelect={(value) => {
          field.onChange(value);
          onSelect?.(value);
        }}
      />
    </>
  );
}
