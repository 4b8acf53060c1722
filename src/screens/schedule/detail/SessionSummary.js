import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { ServiceDot } from '../../../components/sessions/ServiceDot';
import { formatDay, formatSeriesWeekdays } from '../../../components/sessions/sessionText';
import { useMember, useWorkspace } from '../../../hooks/useWorkspace';
import { hues } from '../../../theme/tokens';
import { formatTimeRange } from '../../../utils/time';

function formatTimeDetails(session, timeZone) {
  const { start, end, seriesId, followingCount } = session;
  const endDay = formatDay(end, timeZone);
  return [
    endDay !== formatDay(start, timeZone) && `Ends ${endDay}`,
    seriesId &&
      (followingCount > 0 ? `Repeats on ${formatSeriesWeekdays(session, timeZone)}` : 'No later dates in this series'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function StaffRow({ memberId }) {
  const name = useMember(memberId)?.name ?? 'Team member';
  return <ListRow title={name} subtitle="Staff" leading={<Avatar name={name} size={36} />} />;
}

export function SessionSummary({ session }) {
  const { timeZone } = useWorkspace();
  const { title, services, start, end, location, staffIds, notes, status } = session;
  return (
    <>
      <Banner icon={CalendarX} message={status === 'cancelled' && 'This session was cancelled.'} />
      <View style={styles.heading}>
        <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <ChipGroup>
          {services.map((service) => (
            <Chip key={service.id} label={service.name} leading={<ServiceDot color={service.colour} />} />
          ))}
        </ChipGroup>
      </View>
      <Card>
        <ListRow
          icon={Clock}
          title={formatTimeRange(start, end, timeZone)}
          subtitle={formatTimeDetails(session, timeZone)}
          trailing={status === 'completed' && <Tag label="Ended" tone="neutral" />}
        />
        {location ? <ListRow icon={MapPin} hue={hues.violet} title={location} subtitle="Room" /> : null}
        {staffIds.map((memberId) => (
          <StaffRow key={memberId} memberId={memberId} />
        ))}
        {staffIds.length === 0 && <ListRow title="No staff yet" leading={<Avatar name="" size={36} />} />}
      </Card>
      {notes ? (
        <Section title="Notes">
          <Card isPadded>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6 } });
