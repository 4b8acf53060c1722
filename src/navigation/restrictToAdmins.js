import ShieldUser from 'lucide-react-native/icons/shield-user';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useIsAdmin } from '../hooks/useWorkspace';

/** Wraps a screen that staff can reach only by a link, or by losing the admin role while it is open. */
export function restrictToAdmins(AdminScreen) {
  return function RestrictedScreen(props) {
    if (useIsAdmin()) {
      return <AdminScreen {...props} />;
    }
    return (
      <Screen>
        <ScreenHeader />
        <EmptyState
          icon={ShieldUser}
          tone="neutral"
          title="For owners and admins"
          message="Ask one of them to make the change, or to make you an admin."
          action={{ label: 'Go back', variant: 'secondary', onPress: () => props.navigation.goBack() }}
        />
      </Screen>
    );
  };
}
