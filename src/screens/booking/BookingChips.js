import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { BookSheet } from './BookSheet';
import { OpenSlotsSheet } from './OpenSlotsSheet';

/** The Book and Open slots shortcuts above the composer of `conversation`. */
export function BookingChips({ conversation }) {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <Chip label="Book" icon={CalendarPlus} onPress={() => setOpenSheet('book')} />
      <Chip label="Open slots" icon={Clock} onPress={() => setOpenSheet('openSlots')} />
      <BookSheet isVisible={openSheet === 'book'} onClose={closeSheet} conversation={conversation} />
      <OpenSlotsSheet isVisible={openSheet === 'openSlots'} onClose={closeSheet} conversation={conversation} />
    </>
  );
}
