import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDeviceDispatch } from '../../redux/DeviceStoreProvider';
import { passwordResetEnded } from '../../redux/slices/auth';
import { PasswordForm } from '../profile/components/PasswordForm';

export function PasswordResetScreen() {
  const dispatch = useDeviceDispatch();
  const endReset = () => dispatch(passwordResetEnded());
  return (
    <Screen>
      <ScreenHeader
        title="Choose a password"
        action={{ label: 'Skip', onPress: endReset }}
        offlineMessage="You're offline"
      />
      <PasswordForm onSaved={endReset} />
    </Screen>
  );
}
