import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Shapes from 'lucide-react-native/icons/shapes';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { hues, spacing } from '../../../theme/tokens';

const LINKS = [
  { route: 'Services', title: 'Add your services', icon: Shapes, hue: hues.amber },
  { route: 'Team', title: 'Invite your team', icon: UsersRound, hue: hues.blue },
  { route: 'Roster', title: 'Set weekly hours', icon: CalendarRange, hue: hues.green },
  { route: 'Forms', title: 'Create a booking form', icon: ClipboardList, hue: hues.pink },
];

/** The settings that a new workspace needs before it can take bookings, in dependency order. */
export function SetupLinks() {
  const navigation = useNavigation();
  return (
    <Section title="While you wait" style={styles.section}>
      <Card>
        {LINKS.map(({ route, ...props }) => (
          <ListRow key={route} onPress={() => navigation.navigate(route)} {...props} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ section: { padding: spacing.lg } });
