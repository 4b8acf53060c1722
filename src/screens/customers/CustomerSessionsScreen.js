import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InsetDivider } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStaleFallback } from '../../hooks/useStaleFallback';
import { useCustomerBookingPagesInfiniteQuery } from '../../redux/api/customersApi';
import { useGetCustomerQuery } from '../../redux/api/generated/endpoints';
import { createStyles } from '../../theme/ThemeProvider';
import { BookingRow } from './components/BookingRow';

const PERIODS = {
  upcoming: { label: 'Upcoming', emptyTitle: 'Nothing booked', emptyMessage: 'Book from their record.' },
  past: { label: 'Past', emptyTitle: 'No past sessions', emptyMessage: 'Sessions appear here once they have ended.' },
};

export function CustomerSessionsScreen({ route }) {
  const { customerId } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [period, setPeriod] = useState(route.params.period === 'upcoming' ? 'upcoming' : 'past');
  const customer = useStaleFallback(useGetCustomerQuery({ customerId })).currentData;
  const query = useStaleFallback(useCustomerBookingPagesInfiniteQuery({ customerId, period }));
  const { emptyTitle, emptyMessage } = PERIODS[period];

  return (
    <Screen>
      <ScreenHeader title={customer?.name ?? 'Sessions'} />
      <ChipRow style={styles.periods}>
        {Object.entries(PERIODS).map(([value, { label }]) => (
          <Chip key={value} label={label} isSelected={value === period} onPress={() => setPeriod(value)} />
        ))}
      </ChipRow>
      <PagedList
        query={query}
        subject="their sessions"
        emptyState={<EmptyState icon={CalendarDays} title={emptyTitle} message={emptyMessage} />}
        renderItem={({ item }) => <BookingRow booking={item} isFullWidth />}
        ItemSeparatorComponent={InsetDivider}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ periods: { paddingBottom: spacing.xs } }));
