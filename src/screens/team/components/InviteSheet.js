import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmailField } from '../../../components/EmailField';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../components/Toast';
import { useSendInvitationMutation } from '../../../redux/api/generated/endpoints';
import { getErrorMessage } from '../../../utils/errorMessages';
import { emailSchema } from '../../../utils/validation';
import { RoleOptions } from './RoleOptions';

export const INVITATION_ERROR_MESSAGES = {
  already_member: 'Someone with this email is already on the team.',
  rate_limited: "That's the most invitations for one day. Try again tomorrow.",
  validation_failed: 'Check the email address and try again.',
};

const invitationSchema = z.object({ email: emailSchema, role: z.string() });

export function InviteSheet({ isVisible, onClose }) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Invite a teammate">
      <InviteForm onSent={onClose} />
    </Sheet>
  );
}

function InviteForm({ onSent }) {
  const showToast = useToast();
  const [sendInvitation, { error, isLoading }] = useSendInvitationMutation();
  const form = useForm({ resolver: zodResolver(invitationSchema), defaultValues: { email: '', role: 'staff' } });

  const submitForm = form.handleSubmit(async (invitationCreate) => {
    const { data } = await sendInvitation({ invitationCreate });
    if (data) {
      showToast({ message: `Invitation sent to ${data.email}` });
      onSent();
    }
  });

  return (
    <>
      <EmailField control={form.control} autoComplete="off" enterKeyHint="done" />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleOptions value={field.value} onChange={field.onChange} />}
      />
      <Banner message={error && getErrorMessage(error, INVITATION_ERROR_MESSAGES)} />
      <Button label="Send invitation" isBusy={isLoading} onPress={submitForm} />
    </>
  );
}
