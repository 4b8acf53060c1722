import { useConfirm } from '../../../components/Dialog';
import { useResultToast } from '../../../hooks/useResultToast';
import { useWorkspace } from '../../../hooks/useWorkspace';
import {
  generatedApi,
  useChangeMemberRoleMutation,
  useRemoveMemberMutation,
  useTransferOwnershipMutation,
} from '../../../redux/api/generated/endpoints';
import { formatDateTime } from '../../../utils/time';

const LISTED_SESSION_COUNT = 5;

function describeRemoval({ items, nextCursor }, timeZone) {
  const consequence = 'They lose access now, and their conversations become unassigned.';
  if (items.length === 0) {
    return consequence;
  }
  const lines = items.map(({ title, start }) => `• ${title}, ${formatDateTime(start, timeZone)}`);
  return [
    `${consequence} They are also taken off these sessions:\n`,
    ...lines,
    ...(nextCursor ? ['• and later ones'] : []),
  ].join('\n');
}

export function useMemberActions(member) {
  const confirm = useConfirm();
  const showResult = useResultToast();
  const { timeZone } = useWorkspace();
  const [changeMemberRole] = useChangeMemberRoleMutation();
  const [removeMember] = useRemoveMemberMutation();
  const [transferOwnership] = useTransferOwnershipMutation();
  const [listMemberSessions] = generatedApi.useLazyListMemberSessionsQuery();
  const memberId = member?.id;

  function changeRole(role) {
    showResult(changeMemberRole({ memberId, memberUpdate: { role } }));
  }

  async function confirmTransfer() {
    const isConfirmed = await confirm({
      title: `Make ${member.name} the owner?`,
      message: "You'll become an admin. Only the new owner can delete the workspace or hand it back.",
      confirmLabel: 'Transfer ownership',
      isDestructive: true,
    });
    if (isConfirmed) {
      showResult(transferOwnership({ memberId }), { successMessage: `${member.name} is now the owner` });
    }
  }

  async function confirmRemoval() {
    const sessionsRequest = listMemberSessions({ memberId, limit: LISTED_SESSION_COUNT });
    if (!(await showResult(sessionsRequest))) {
      return;
    }
    const isConfirmed = await confirm({
      title: `Remove ${member.name}?`,
      message: describeRemoval((await sessionsRequest).data, timeZone),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      showResult(removeMember({ memberId }), { successMessage: `${member.name} was removed` });
    }
  }

  return { changeRole, confirmRemoval, confirmTransfer };
}
