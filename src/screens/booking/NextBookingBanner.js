import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { BarTextScale, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useGetCustomerBookingSummaryQuery } from '../../redux/api/generated/endpoints';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { DAY_MS, formatInZone } from '../../utils/time';

/** Within this time a weekday alone is unambiguous. */
const WEEKDAY_RANGE_MS = 6 * DAY_MS;

/** A strip under a header with the customer's next booking. It renders nothing without one. */
export function NextBookingBanner({ customerId }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { timeZone } = useWorkspace();
  const currentTime = useCurrentTime();
  const { currentData } = useGetCustomerBookingSummaryQuery(customerId ? { customerId } : skipToken);
  const session = currentData?.nextBooking?.session;
  if (!session || Date.parse(session.end) <= currentTime) {
    return null;
  }

  const pattern = Date.parse(session.start) - currentTime < WEEKDAY_RANGE_MS ? 'EEE H:mm' : 'EEE d MMM, H:mm';
  const startText = formatInZone(session.start, timeZone, pattern);
  return (
    <Touchable onPress={() => navigation.navigate('Session', { sessionId: session.id })} style={styles.banner}>
      <CalendarCheck size={17} color={colors.accentText} />
      <BarTextScale>
        <Text variant="label" color="accentText" numberOfLines={1} style={styles.text}>
          Next: {startText} · {session.title}
        </Text>
      </BarTextScale>
      <ChevronRight size={16} color={colors.accentText} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.accentSurface,
    flexDirection: 'row',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
}));
