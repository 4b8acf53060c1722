import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { BarTextScale, Text } from '../../components/Text';
import { getScheduleErrorMessage } from '../../components/sessions/scheduleErrors';
import { useScheduleRequest } from '../../components/sessions/useScheduleRequest';
import { spacing } from '../../theme/tokens';
import { AttendeeChips } from './components/AttendeeChips';
import { ConfirmBookingSheet } from './components/ConfirmBookingSheet';
import { UpcomingSessions } from './components/UpcomingSessions';
import { useAttendeeChoice } from './hooks/useAttendeeChoice';
import { useSlotConfirmation } from './hooks/useSlotConfirmation';
import { toSlot } from './slots';

function BookingChoices({ conversation, customerId, onNewSession, onBooked }) {
  const choice = useAttendeeChoice({ conversation, customerId });
  const request = useScheduleRequest();
  const { confirmSlot, sheetProps } = useSlotConfirmation(onBooked);

  async function startNewSession() {
    const { data: customer } = await request.send(choice.saveAttendee);
    if (customer) {
      onNewSession(customer.id);
    }
  }

  return (
    <>
      <BarTextScale>
        <View style={styles.header}>
          <AttendeeChips choice={choice} />
          <Card>
            <ListRow
              title="New session"
              icon={CalendarPlus}
              disabled={!choice.attendee || request.isPending}
              onPress={startNewSession}
            />
          </Card>
          <Banner message={request.error && getScheduleErrorMessage(request.error)} />
          <Text variant="label">Or add to a session</Text>
        </View>
      </BarTextScale>
      <UpcomingSessions
        emptyMessage="Nothing is scheduled on these days. Start a new session instead."
        onSelect={(session) => confirmSlot(toSlot(session))}
      />
      <ConfirmBookingSheet {...sheetProps} choice={choice} conversationId={conversation?.id} />
    </>
  );
}

/** Books the sender of `conversation`, or the customer with `customerId`, in a new or an existing session. */
export function BookSheet({ isVisible, onClose, conversation, customerId }) {
  const navigation = useNavigation();

  function openEditor(attendeeId) {
    onClose();
    navigation.navigate('SessionEditor', { customerId: attendeeId, conversationId: conversation?.id });
  }

  return (
    <Sheet isTall isVisible={isVisible} onClose={onClose} title="Book">
      <BookingChoices
        conversation={conversation}
        customerId={customerId}
        onNewSession={openEditor}
        onBooked={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
});
