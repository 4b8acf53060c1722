import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useController } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { OptionRow } from '../../../components/OptionSheet';
import { useTheme } from '../../../theme/ThemeProvider';
import { hues } from '../../../theme/tokens';

const OPTIONS = [
  { isPublic: true, title: 'Public', subtitle: 'Offered in forms, open slots and AI drafts', icon: Globe },
  { isPublic: false, title: 'Private', subtitle: 'Only your team sees and books it', icon: Lock, hue: hues.amber },
];

/** Binds the react-hook-form field `name`, which is null until the user has chosen. */
export function VisibilityField({ control, name }) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label="Who can see it?" error={fieldState.error?.message}>
      <Card>
        {OPTIONS.map(({ isPublic, ...props }) => (
          <OptionRow
            key={props.title}
            isSelected={isPublic === field.value}
            trailing={
              isPublic === field.value ? (
                <CircleCheck size={22} color={colors.accentText} />
              ) : (
                <Circle size={22} color={colors.textSecondary} />
              )
            }
            onPress={() => field.onChange(isPublic)}
            {...props}
          />
        ))}
      </Card>
    </Field>
  );
}
