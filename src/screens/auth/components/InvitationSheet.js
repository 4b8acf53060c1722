import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { MemberNameField, memberNameSchema } from '../../../components/MemberNameField';
import { Sheet } from '../../../components/Sheet';
import { useDeviceDispatch, useDeviceSelector } from '../../../redux/DeviceStoreProvider';
import { useAcceptInvitationMutation, useDeclineInvitationMutation } from '../../../redux/api/generated/endpoints';
import { workspaceSelected } from '../../../redux/slices/auth';
import { getErrorMessage } from '../../../utils/errorMessages';

const ERROR_MESSAGES = { not_found: 'This invitation has expired or was withdrawn. Ask for a new one.' };

export function InvitationSheet({ isVisible, onClose, invitation }) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={`Join ${invitation?.workspaceName}`}>
      <InvitationForm invitationId={invitation?.id} onDeclined={onClose} />
    </Sheet>
  );
}

function InvitationForm({ invitationId, onDeclined }) {
  const dispatch = useDeviceDispatch();
  const user = useDeviceSelector((state) => state.auth.user);
  const [acceptInvitation, acceptance] = useAcceptInvitationMutation();
  const [declineInvitation, refusal] = useDeclineInvitationMutation();
  // An account that an invitation created is named after its email until now.
  const knownName = user?.email.startsWith(`${user.name}@`) ? '' : user?.name;
  const form = useForm({ resolver: zodResolver(memberNameSchema), defaultValues: { name: knownName } });
  const error = acceptance.error ?? refusal.error;

  const joinWorkspace = form.handleSubmit(async (invitationAcceptance) => {
    const { data } = await acceptInvitation({ invitationId, invitationAcceptance });
    if (data) {
      dispatch(workspaceSelected(data.id));
    }
  });

  async function declineWorkspace() {
    if (!(await declineInvitation({ invitationId })).error) {
      onDeclined();
    }
  }

  return (
    <>
      <MemberNameField control={form.control} onSubmitEditing={joinWorkspace} />
      <Banner message={error && getErrorMessage(error, ERROR_MESSAGES)} />
      <Button label="Join workspace" isBusy={acceptance.isLoading} onPress={joinWorkspace} />
      <Button variant="danger" label="Decline" isBusy={refusal.isLoading} onPress={declineWorkspace} />
    </>
  );
}
