import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { hues } from '../../theme/tokens';

export const NOTIFICATION_KINDS = {
  message: { icon: MessageCircle, hue: hues.cyan, label: 'Messages', description: 'Assigned to you, or to nobody' },
  mention: { icon: AtSign, hue: hues.violet, label: 'Mentions', description: 'In channels and team notes' },
  booking: {
    icon: CalendarCheck,
    hue: hues.green,
    label: 'Bookings',
    description: 'Including waitlist openings',
  },
  cancellation: {
    icon: CalendarX,
    hue: hues.coral,
    label: 'Cancellations',
    description: 'Bookings and whole sessions',
  },
  submission: {
    icon: ClipboardList,
    hue: hues.pink,
    label: 'Form answers',
    description: 'Sent without a new booking',
    isAdminOnly: true,
  },
  sessionAlert: {
    icon: AlarmClock,
    hue: hues.amber,
    label: 'Session alerts',
    description: '30 minutes before the start',
  },
};
