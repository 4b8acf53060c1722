import KeyRound from 'lucide-react-native/icons/key-round';
import { Screen } from '../../components/Screen';
import { useDeviceDispatch } from '../../redux/DeviceStoreProvider';
import { passwordResetEnded } from '../../redux/slices/auth';
import { PasswordForm } from '../profile/components/PasswordForm';
import { AuthHeading } from './components/AuthHeading';

export function PasswordResetScreen() {
  const dispatch = useDeviceDispatch();
  const endReset = () => dispatch(passwordResetEnded());
  return (
    <Screen>
      <PasswordForm emptyAction={{ label: 'Skip', onPress: endReset }} onSaved={endReset}>
        <AuthHeading icon={KeyRound} title="Choose a password" message="You're signed in. Set one for next time." />
      </PasswordForm>
    </Screen>
  );
}
