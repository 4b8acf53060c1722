import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DoorMark } from '../../components/DoorMark';
import { EmailField } from '../../components/EmailField';
import { PasswordField } from '../../components/PasswordField';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useDeviceDispatch } from '../../redux/DeviceStoreProvider';
import { useLogInWithPasswordMutation, useRequestLoginCodeMutation } from '../../redux/api/generated/endpoints';
import { signedIn } from '../../redux/slices/auth';
import { createStyles } from '../../theme/ThemeProvider';
import { getErrorMessage } from '../../utils/errorMessages';
import { emailSchema } from '../../utils/validation';
import { AuthHeading } from './components/AuthHeading';

const ERROR_MESSAGES = {
  wrong_password: "That email and password don't match. Try again, or sign in with a code.",
  validation_failed: 'Check the email address and try again.',
};

const signInSchema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password') });

export function SignInScreen({ navigation }) {
  const styles = useStyles();
  const dispatch = useDeviceDispatch();
  const [logInWithPassword, { isLoading: isSigningIn }] = useLogInWithPasswordMutation();
  const [requestLoginCode, { isLoading: isRequestingCode }] = useRequestLoginCodeMutation();
  const [error, setError] = useState(null);
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: '', password: '' } });

  const submitPassword = form.handleSubmit(async (passwordLogin) => {
    const result = await logInWithPassword({ passwordLogin });
    setError(result.error);
    if (!result.error) {
      dispatch(signedIn(result.data));
    }
  });

  async function requestCode({ isPasswordReset }) {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    const email = emailSchema.parse(form.getValues('email'));
    const result = await requestLoginCode({ loginCodeRequest: { email } });
    setError(result.error);
    if (!result.error) {
      navigation.navigate('Code', { email, isPasswordReset });
    }
  }

  return (
    <Screen>
      <ScrollContent contentStyle={styles.content}>
        <AuthHeading icon={DoorMark} title="Welcome to Foyer" message="Every message and booking, in one place." />
        <EmailField
          control={form.control}
          autoComplete="email"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submitPassword}
        />
        <Button
          variant="link"
          label="Forgot password?"
          disabled={isRequestingCode}
          onPress={() => requestCode({ isPasswordReset: true })}
          style={styles.forgotPassword}
        />
        <Banner message={error && getErrorMessage(error, ERROR_MESSAGES)} />
        <Button label="Sign in" isBusy={isSigningIn} onPress={submitPassword} />
        <Button
          variant="secondary"
          label="Email me a code instead"
          isBusy={isRequestingCode}
          onPress={() => requestCode({ isPasswordReset: false })}
        />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.xxl, paddingTop: 56 },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
}));
