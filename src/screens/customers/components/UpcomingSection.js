import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { BookingRow } from './BookingRow';
import { SectionRows } from './SectionRows';

export function UpcomingSection({ customerId, query, summary }) {
  const navigation = useNavigation();
  const openSessions = (period) => navigation.navigate('CustomerSessions', { customerId, period });
  const pastAction = { label: summary ? `Past (${summary.pastCount})` : 'Past', onPress: () => openSessions('past') };
  return (
    <Section title="Upcoming" action={summary?.pastCount === 0 ? undefined : pastAction}>
      <SectionRows
        query={query}
        emptyMessage="Nothing booked."
        renderRow={(booking) => <BookingRow key={booking.id} booking={booking} />}
      />
      {query.currentData?.nextCursor ? (
        <Button variant="link" label="See all upcoming" onPress={() => openSessions('upcoming')} />
      ) : null}
    </Section>
  );
}
