import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { OptionRow } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useResultToast } from '../../hooks/useResultToast';
import { useSignOut } from '../../hooks/useSignOut';
import { useCurrentMember, useIsAdmin } from '../../hooks/useWorkspace';
import { useUpdateCurrentMemberMutation } from '../../redux/api/profileApi';
import { hues } from '../../theme/tokens';
import { NOTIFICATION_KINDS } from '../notifications/kinds';
import { useIsPushDenied } from './hooks/useIsPushDenied';

const THEMES = [
  { theme: 'light', title: 'Light', icon: Sun, hue: hues.amber },
  { theme: 'dark', title: 'Dark', icon: Moon, hue: hues.violet },
  { theme: 'system', title: 'System', icon: Smartphone, hue: hues.blue },
];

export function PreferencesScreen() {
  const member = useCurrentMember();
  const isAdmin = useIsAdmin();
  const kinds = Object.entries(NOTIFICATION_KINDS).filter(([, { isAdminOnly }]) => isAdmin || !isAdminOnly);
  const signOut = useSignOut();
  const showResult = useResultToast();
  const isPushDenied = useIsPushDenied();
  const [updateCurrentMember] = useUpdateCurrentMemberMutation();
  const savePreference = (currentMemberUpdate) => showResult(updateCurrentMember({ currentMemberUpdate }));

  function setKindEnabled(kind, isEnabled) {
    const otherKinds = member.mutedNotificationKinds.filter((mutedKind) => mutedKind !== kind);
    savePreference({ mutedNotificationKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <Screen>
      <ScreenHeader title="Preferences" offlineMessage="You're offline. Reconnect to change preferences." />
      <ScrollContent>
        <Section title="Theme">
          <Card>
            {THEMES.map(({ theme, ...props }) => (
              <OptionRow
                key={theme}
                isSelected={member.theme === theme}
                onPress={() => savePreference({ theme })}
                {...props}
              />
            ))}
          </Card>
        </Section>
        <Section title="Notifications">
          {isPushDenied && (
            <Banner
              tone="warning"
              icon={BellOff}
              message="This phone won't show session alerts. The bell still works."
              action={{ label: 'Settings', onPress: () => Linking.openSettings() }}
            />
          )}
          <Card>
            {kinds.map(([kind, { icon, hue, label, description }]) => (
              <SwitchRow
                key={kind}
                icon={icon}
                hue={hue}
                title={label}
                subtitle={description}
                value={!member.mutedNotificationKinds.includes(kind)}
                onValueChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
              />
            ))}
          </Card>
        </Section>
        <Section
          title="When Foyer is closed"
          footer="Your phone isn't told about new messages while the app is closed."
        >
          <Card>
            <SwitchRow
              icon={Mail}
              hue={hues.teal}
              title="Email me"
              subtitle="When a customer has waited 15 minutes for a reply"
              value={member.isWaitingEmailEnabled}
              onValueChange={(isWaitingEmailEnabled) => savePreference({ isWaitingEmailEnabled })}
            />
          </Card>
        </Section>
        <Button label="Sign out" variant="danger" onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
