import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../components/Dialog';

/** Asks before leaving the screen while `hasChanges`. Call the returned function after saving, before navigating. */
export function useUnsavedChangesGuard(hasChanges) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await confirm({
        title: 'Discard changes?',
        message: "What you've entered hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
