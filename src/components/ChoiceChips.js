import { Chip, ChipGroup } from './Chip';
import { Field } from './Field';

/** Chooses one of a few `{ value, label }` options. */
export function ChoiceChips({ label, options, selectedValue, onSelect }) {
  return (
    <Field label={label}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
