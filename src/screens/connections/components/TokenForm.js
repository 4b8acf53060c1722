import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ControlledTextField } from '../../../components/TextField';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useCreateConnectionMutation } from '../../../redux/api/generated/endpoints';
import { limits } from '../../../redux/api/generated/limits';
import { getErrorMessage } from '../../../utils/errorMessages';
import { createTextSchema } from '../../../utils/validation';
import { CONNECTION_ERROR_MESSAGES, PLATFORM_GUIDES } from '../connectionText';

const idSchema = createTextSchema(limits.ConnectionCreate.externalAccountId).regex(/^\d+$/, 'Enter the ID, in digits');
const tokenSchema = z.object({
  externalAccountId: idSchema,
  accessToken: createTextSchema(limits.ConnectionCreate.accessToken).regex(/^[!-~]+$/, 'Paste the whole token'),
});
const whatsAppTokenSchema = tokenSchema.extend({ businessAccountId: idSchema });

export function TokenForm({ platform, externalAccountId, businessAccountId, onConnected }) {
  const guide = PLATFORM_GUIDES[platform];
  const isWhatsApp = platform === 'whatsapp';
  const [createConnection, { error, isLoading }] = useCreateConnectionMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(isWhatsApp ? whatsAppTokenSchema : tokenSchema),
    defaultValues: {
      externalAccountId: externalAccountId ?? '',
      businessAccountId: businessAccountId ?? '',
      accessToken: '',
    },
  });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(async (values) => {
    const { data } = await createConnection({ connectionCreate: { ...values, platform } });
    if (data) {
      allowLeaving();
      onConnected();
    }
  });

  return (
    <>
      <ControlledTextField
        control={control}
        name="externalAccountId"
        label={guide.accountIdLabel}
        hint={guide.accountIdHint}
        inputMode="numeric"
      />
      {isWhatsApp && (
        <ControlledTextField
          control={control}
          name="businessAccountId"
          label="Business account ID"
          hint="In Meta Business Settings, under Accounts → WhatsApp accounts."
          inputMode="numeric"
        />
      )}
      <ControlledTextField
        control={control}
        name="accessToken"
        label="Access token"
        hint={guide.tokenHint}
        icon={KeyRound}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        secureTextEntry
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Banner message={error && getErrorMessage(error, CONNECTION_ERROR_MESSAGES)} />
      <Button label="Connect" isBusy={isLoading} onPress={submitForm} />
    </>
  );
}
