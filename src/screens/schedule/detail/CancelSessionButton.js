import { useState } from 'react';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Dialog';
import { useScheduleAction } from '../../../components/sessions/useScheduleRequest';
import { useCancelSessionMutation } from '../../../redux/api/generated/endpoints';
import { formatCount } from '../../../utils/text';
import { ScopeSheet } from '../components/ScopeSheet';

export function CancelSessionButton({ session }) {
  const confirm = useConfirm();
  const action = useScheduleAction();
  const [cancelSession] = useCancelSessionMutation();
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const { id: sessionId, bookings, followingCount } = session;

  async function confirmCancellation(scope) {
    const isSeries = scope === 'following';
    const sessionsText = formatCount(followingCount + 1, 'session');
    const bookingsText = isSeries ? 'Every booking on them' : formatCount(bookings.length, 'booking');
    const consequence = isSeries || bookings.length > 0 ? `${bookingsText} will be cancelled too. ` : '';
    const isConfirmed = await confirm({
      title: isSeries ? `Cancel ${sessionsText}?` : 'Cancel this session?',
      message: `${consequence}This can't be undone.`,
      confirmLabel: isSeries ? 'Cancel sessions' : 'Cancel session',
      cancelLabel: isSeries ? 'Keep sessions' : 'Keep session',
      isDestructive: true,
    });
    if (isConfirmed) {
      const successMessage = isSeries ? `${sessionsText} cancelled` : 'Session cancelled';
      await action.send(() => cancelSession({ sessionId, cancellation: { scope } }), { successMessage });
    }
  }

  return (
    <>
      <Button
        variant="danger"
        label="Cancel session"
        isBusy={action.isPending}
        onPress={() => (followingCount > 0 ? setIsChoosingScope(true) : confirmCancellation('this'))}
      />
      <ScopeSheet
        isVisible={isChoosingScope}
        onClose={() => setIsChoosingScope(false)}
        title="Cancel which sessions?"
        followingCount={followingCount}
        isDestructive
        onSelect={confirmCancellation}
      />
    </>
  );
}
