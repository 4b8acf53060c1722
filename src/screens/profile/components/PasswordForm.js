import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../../components/Banner';
import { PasswordField } from '../../../components/PasswordField';
import { QueryContent } from '../../../components/QueryContent';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { FormSkeleton } from '../../../components/Skeleton';
import { useToast } from '../../../components/Toast';
import { useGetPasswordStatusQuery, useSetPasswordMutation } from '../../../redux/api/generated/endpoints';
import { limits } from '../../../redux/api/generated/limits';
import { getErrorMessage } from '../../../utils/errorMessages';

const { minLength, maxLength } = limits.PasswordUpdate.newPassword;
const WRONG_PASSWORD_MESSAGE = "That isn't your current password. Forgot it? Sign out and tap “Forgot password?”.";

const passwordSchema = z.object({
  currentPassword: z.string(),
  newPassword: z
    .string()
    .min(minLength, `Use at least ${minLength} characters`)
    .max(maxLength, `Use ${maxLength} characters or fewer`),
});

/**
 * A screen's header and content, with `children` above the fields.
 * `emptyAction` replaces Save in the header until something is typed.
 */
export function PasswordForm({ title, onSaved, emptyAction, children }) {
  const showToast = useToast();
  const statusQuery = useGetPasswordStatusQuery();
  const [setPassword, { error, isLoading }] = useSetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = form.handleSubmit(async (passwordUpdate) => {
    const result = await setPassword({ passwordUpdate });
    if (result.error?.code === 'wrong_password') {
      form.setError('currentPassword', { message: WRONG_PASSWORD_MESSAGE }, { shouldFocus: true });
    } else if (!result.error) {
      showToast({ message: 'Password saved' });
      onSaved();
    }
  });

  const { isDirty } = form.formState;
  const saveAction = {
    label: 'Save',
    'aria-label': 'Save password',
    disabled: !isDirty,
    isBusy: isLoading,
    onPress: submitForm,
  };

  return (
    <>
      <ScreenHeader
        title={title}
        action={isDirty || !emptyAction ? saveAction : emptyAction}
        offlineMessage="You're offline. Reconnect to save."
      />
      <Banner isFullWidth message={error && error.code !== 'wrong_password' && getErrorMessage(error)} />
      <QueryContent query={statusQuery} subject="your account" skeleton={<FormSkeleton fieldCount={2} />}>
        {({ requiresCurrentPassword }) => (
          <ScrollContent>
            {children}
            {requiresCurrentPassword && (
              <PasswordField
                control={form.control}
                name="currentPassword"
                label="Current password"
                autoComplete="current-password"
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('newPassword')}
              />
            )}
            <PasswordField
              control={form.control}
              name="newPassword"
              label="New password"
              hint={`At least ${minLength} characters. Signs out your other devices.`}
              autoComplete="new-password"
              enterKeyHint="done"
              onSubmitEditing={submitForm}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </>
  );
}
