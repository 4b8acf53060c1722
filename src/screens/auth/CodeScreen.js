import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useResultToast } from '../../hooks/useResultToast';
import { useDeviceDispatch } from '../../redux/DeviceStoreProvider';
import { useLogInWithCodeMutation, useRequestLoginCodeMutation } from '../../redux/api/generated/endpoints';
import { signedIn } from '../../redux/slices/auth';
import { createStyles } from '../../theme/ThemeProvider';
import { getErrorMessage } from '../../utils/errorMessages';
import { AuthHeading } from './components/AuthHeading';
import { CODE_LENGTH, CodeInput } from './components/CodeInput';

const ERROR_MESSAGES = { wrong_code: "That's the wrong code, or it has expired. Check it, or send a new one." };

export function CodeScreen({ route }) {
  const { email, isPasswordReset } = route.params;
  const styles = useStyles();
  const dispatch = useDeviceDispatch();
  const showResult = useResultToast();
  const [logInWithCode, { error, isLoading: isVerifying, reset: clearError }] = useLogInWithCodeMutation();
  const [requestLoginCode, { isLoading: isResending }] = useRequestLoginCodeMutation();
  const [code, setCode] = useState('');
  // The key of the uncontrolled input, which a new code empties.
  const [resendCount, setResendCount] = useState(0);

  async function submitCode(completeCode) {
    const { data } = await logInWithCode({ codeLogin: { email, code: completeCode } });
    if (data) {
      dispatch(signedIn({ ...data, isPasswordReset }));
    }
  }

  function handleCodeChange(text) {
    if (text === code) {
      return;
    }
    setCode(text);
    clearError();
    // Only when the last empty cell is filled: correcting a full code digit by digit must not use up attempts.
    if (text.length === CODE_LENGTH && code.length < CODE_LENGTH) {
      submitCode(text);
    }
  }

  async function resendCode() {
    if (await showResult(requestLoginCode({ loginCodeRequest: { email } }), { successMessage: 'New code sent' })) {
      setResendCount(resendCount + 1);
      handleCodeChange('');
    }
  }

  return (
    <Screen>
      <ScreenHeader offlineMessage="You're offline" />
      <ScrollContent contentStyle={styles.content}>
        <AuthHeading
          icon={MailCheck}
          title="Check your email"
          message={`If ${email} has a Foyer account or invitation, we've sent it a six-digit code. It works for 10 minutes.`}
        />
        <CodeInput key={resendCount} onChange={handleCodeChange} isInvalid={error?.code === 'wrong_code'} />
        <Banner message={error && getErrorMessage(error, ERROR_MESSAGES)} />
        <Button
          label="Continue"
          disabled={code.length !== CODE_LENGTH}
          isBusy={isVerifying}
          onPress={() => submitCode(code)}
        />
        <Button variant="link" label="Send a new code" isBusy={isResending} onPress={resendCode} />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { paddingHorizontal: spacing.xxl } }));
