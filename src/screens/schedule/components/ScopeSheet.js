import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import { ActionSheet } from '../../../components/ActionSheet';
import { formatCount } from '../../../utils/text';

/** Asks which sessions of a series a change applies to. `onSelect` receives "this" or "following". */
export function ScopeSheet({ followingCount, isDestructive, onSelect, ...sheetProps }) {
  const actions = [
    { label: 'This one', description: 'Other dates stay as they are', icon: Calendar, scope: 'this' },
    {
      label: 'This and following',
      description: `Includes ${formatCount(followingCount, 'later date')}`,
      icon: Repeat,
      scope: 'following',
    },
  ];
  return (
    <ActionSheet
      actions={actions.map(({ scope, ...action }) => ({ ...action, isDestructive, onPress: () => onSelect(scope) }))}
      {...sheetProps}
    />
  );
}
