import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip } from '../../../components/Chip';
import { OptionSheet } from '../../../components/OptionSheet';
import { useTheme } from '../../../theme/ThemeProvider';
import { SPANS } from './dateRanges';

const SPAN_OPTIONS = SPANS.map((span) => ({ value: span, label: `${span} days` }));

export function SpanSelector({ span, onSelect }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={`${span} days`}
        aria-label={`Days shown: ${span}`}
        trailing={<ChevronDown size={15} color={colors.textSecondary} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Days shown"
        options={SPAN_OPTIONS}
        selectedValue={span}
        onSelect={onSelect}
      />
    </>
  );
}
