import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { PasswordForm } from './components/PasswordForm';

export function PasswordScreen({ navigation }) {
  return (
    <Screen>
      <ScreenHeader title="Password" offlineMessage="You're offline" />
      <PasswordForm onSaved={() => navigation.goBack()} />
    </Screen>
  );
}
