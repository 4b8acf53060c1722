import { Screen } from '../../components/Screen';
import { useDeviceDispatch } from '../../redux/DeviceStoreProvider';
import { passwordResetEnded } from '../../redux/slices/auth';
import { PasswordForm } from '../profile/components/PasswordForm';

export function PasswordResetScreen() {
  const dispatch = useDeviceDispatch();
  const endReset = () => dispatch(passwordResetEnded());
  return (
    <Screen>
      <PasswordForm title="Choose a password" emptyAction={{ label: 'Skip', onPress: endReset }} onSaved={endReset} />
    </Screen>
  );
}
