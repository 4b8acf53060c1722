import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTheme } from '../theme/ThemeProvider';

/** The icon only. The row that contains it has the checkbox role and handles the press. */
export function Checkbox({ isChecked }) {
  const { colors } = useTheme();
  const Icon = isChecked ? SquareCheck : Square;
  return <Icon size={22} color={isChecked ? colors.accentText : colors.textSecondary} />;
}
