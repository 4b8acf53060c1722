import { Screen } from '../../components/Screen';
import { PasswordForm } from './components/PasswordForm';

export function PasswordScreen({ navigation }) {
  return (
    <Screen>
      <PasswordForm title="Password" onSaved={() => navigation.goBack()} />
    </Screen>
  );
}
