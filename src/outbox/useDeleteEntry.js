import { useDispatch } from 'react-redux';
import { useConfirm } from '../components/Dialog';
import { removeEntry } from './outboxActions';

/** Returns a function that removes an outbox entry after confirmation. */
export function useDeleteEntry() {
  const confirm = useConfirm();
  const dispatch = useDispatch();

  return async function deleteEntry(entry) {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: "It hasn't been sent, and will be removed from this phone.",
      confirmLabel: 'Delete message',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(removeEntry(entry));
    }
  };
}
