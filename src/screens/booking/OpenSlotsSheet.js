import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import { Sheet } from '../../components/Sheet';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useListOpenSlotsQuery, useListServicesQuery } from '../../redux/api/generated/endpoints';
import { draftTextInserted } from '../../redux/slices/drafts';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/text';
import { formatOffer } from './bookingText';
import { ConfirmBookingSheet } from './components/ConfirmBookingSheet';
import { DayChips } from './components/DayChips';
import { DayList } from './components/DayList';
import { NoSlotsState } from './components/NoSlotsState';
import { ServiceChips } from './components/ServiceChips';
import { SlotRow } from './components/SlotRow';
import { useAttendeeChoice } from './hooks/useAttendeeChoice';
import { useDayRange } from './hooks/useDayRange';
import { useSlotConfirmation } from './hooks/useSlotConfirmation';
import { getSlotKey } from './slots';

function toggleSlot(slots, slot) {
  const otherSlots = slots.filter((other) => getSlotKey(other) !== getSlotKey(slot));
  return otherSlots.length < slots.length ? otherSlots : [...slots, slot];
}

function OpenSlots({ conversation, onDone, onOpenServices }) {
  const dispatch = useDispatch();
  const { timeZone } = useWorkspace();
  const range = useDayRange();
  const choice = useAttendeeChoice({ conversation });
  const { confirmSlot, sheetProps } = useSlotConfirmation(onDone);
  const [serviceId, setServiceId] = useState();
  const [offeredSlots, setOfferedSlots] = useState([]);
  const publicServices = useListServicesQuery().data?.items.filter((item) => item.isPublic && !item.isRetired);
  const query = useListOpenSlotsQuery({ serviceId, start: range.start, dayCount: range.dayCount });
  const offeredKeys = offeredSlots.map(getSlotKey);
  const handleToggle = useCallback((slot) => setOfferedSlots((slots) => toggleSlot(slots, slot)), []);

  function insertOffer() {
    dispatch(draftTextInserted({ threadId: conversation.id, text: formatOffer(offeredSlots, timeZone) }));
    onDone();
  }

  const renderSlot = (slot) => (
    <SlotRow
      slot={slot}
      isSelected={offeredKeys.includes(getSlotKey(slot))}
      onToggle={handleToggle}
      onBook={confirmSlot}
    />
  );

  return (
    <>
      <OfflineBanner message="You're offline. These times may have been taken." />
      <ServiceChips services={publicServices ?? []} selectedId={serviceId} onSelect={setServiceId} />
      <DayChips range={range} />
      <QueryContent query={query} subject="open slots">
        {({ items }) => (
          <DayList
            items={items}
            getKey={getSlotKey}
            renderRow={renderSlot}
            emptyState={
              <NoSlotsState
                hasPublicService={publicServices?.length !== 0}
                serviceId={serviceId}
                onOpenServices={onOpenServices}
              />
            }
          />
        )}
      </QueryContent>
      {offeredSlots.length > 0 && (
        <Button
          label={`Insert ${formatCount(offeredSlots.length, 'slot')}`}
          onPress={insertOffer}
          style={styles.insert}
        />
      )}
      <ConfirmBookingSheet {...sheetProps} choice={choice} conversationId={conversation.id} />
    </>
  );
}

/** Lists the times that can be offered in `conversation`, to insert into its composer or to book. */
export function OpenSlotsSheet({ isVisible, onClose, conversation }) {
  const navigation = useNavigation();

  function openServices() {
    onClose();
    navigation.navigate('Services');
  }

  return (
    <Sheet isTall isVisible={isVisible} onClose={onClose} title="Open slots">
      <OpenSlots conversation={conversation} onDone={onClose} onOpenServices={openServices} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ insert: { margin: spacing.lg } });
