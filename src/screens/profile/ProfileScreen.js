import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { TabHeader } from '../../components/TabHeader';
import { Tag } from '../../components/Tag';
import { useCurrentMember, useIsAdmin, useWorkspace } from '../../hooks/useWorkspace';
import { useListReceivedInvitationsQuery } from '../../redux/api/generated/endpoints';
import { hues } from '../../theme/tokens';
import { ROLE_NAMES } from '../../utils/roles';
import { formatCount } from '../../utils/text';
import { SettingsSection } from './components/SettingsSection';

export function ProfileScreen({ navigation }) {
  const member = useCurrentMember();
  const workspace = useWorkspace();
  const isAdmin = useIsAdmin();
  const invitationCount = useListReceivedInvitationsQuery().data?.items.length ?? 0;
  return (
    <Screen>
      <TabHeader title="Profile" />
      <ScrollContent>
        <Card>
          <ListRow
            leading={<Avatar name={member.name} size={56} />}
            title={member.name}
            subtitle={`${ROLE_NAMES[member.role]} · ${workspace.name}`}
            onPress={() => navigation.navigate('Account')}
            style={styles.account}
          />
        </Card>
        <Section title="You">
          <Card>
            <ListRow
              icon={SunMoon}
              hue={hues.violet}
              title="Preferences"
              subtitle="Theme, notifications and sign-out"
              onPress={() => navigation.navigate('Preferences')}
            />
            <ListRow
              icon={CalendarRange}
              hue={hues.green}
              title="Roster"
              subtitle="Weekly hours and time off"
              onPress={() => navigation.navigate('Roster')}
            />
            <ListRow
              icon={ArrowLeftRight}
              hue={hues.blue}
              title="Workspaces"
              subtitle="Switch, join or create"
              trailing={invitationCount > 0 && <Tag label={formatCount(invitationCount, 'invitation')} />}
              onPress={() => navigation.navigate('Workspaces')}
            />
          </Card>
        </Section>
        {isAdmin && <SettingsSection />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ account: { paddingVertical: 14 } });
