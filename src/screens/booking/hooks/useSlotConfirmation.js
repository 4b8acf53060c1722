import { useCallback, useState } from 'react';

/** Returns `confirmSlot(slot)` and the props of the ConfirmBookingSheet that it opens. */
export function useSlotConfirmation(onBooked) {
  const [slot, setSlot] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  const confirmSlot = useCallback((selectedSlot) => {
    setSlot(selectedSlot);
    setIsVisible(true);
  }, []);

  function handleDone() {
    setIsVisible(false);
    onBooked();
  }

  return { confirmSlot, sheetProps: { slot, isVisible, onClose: () => setIsVisible(false), onDone: handleDone } };
}
