import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { memo } from 'react';
import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { formatCount } from '../../../utils/text';
import { formatInZone, toZonedDate } from '../../../utils/time';

const ATTENDANCE_TAGS = {
  checkedIn: { label: 'Attended', tone: 'success' },
  noShow: { label: 'No-show', tone: 'danger' },
};

function getStatusTag({ attendance, session, status }) {
  const isCancelled = status === 'cancelled' || session.status === 'cancelled';
  return isCancelled ? { label: 'Cancelled', tone: 'neutral' } : ATTENDANCE_TAGS[attendance];
}

export const BookingRow = memo(function BookingRow({ booking, isFullWidth }) {
  const navigation = useNavigation();
  const { timeZone } = useWorkspace();
  const { guestCount, session } = booking;
  const currentYear = toZonedDate(useCurrentTime(), timeZone).getFullYear();
  const isThisYear = toZonedDate(session.start, timeZone).getFullYear() === currentYear;
  const statusTag = getStatusTag(booking);
  const time = formatInZone(session.start, timeZone, isThisYear ? 'EEE d MMM, H:mm' : 'd MMM yyyy, H:mm');
  const guestText = guestCount > 0 ? ` · +${formatCount(guestCount, 'guest')}` : '';
  const serviceNames = session.services.map((service) => service.name).join(', ');
  const serviceText = serviceNames === session.title ? '' : `\n${serviceNames}`;
  return (
    <ListRow
      icon={CalendarCheck}
      hue={session.services[0]?.colour}
      title={session.title}
      subtitle={`${time}${guestText}${serviceText}`}
      subtitleLineCount={0}
      trailing={statusTag && <Tag {...statusTag} />}
      hasChevron={!statusTag}
      isFullWidth={isFullWidth}
      onPress={() => navigation.navigate('Session', { sessionId: session.id })}
    />
  );
});
