import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Tag } from '../../../components/Tag';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useResultToast } from '../../../hooks/useResultToast';
import {
  useListInvitationsQuery,
  useRevokeInvitationMutation,
  useSendInvitationMutation,
} from '../../../redux/api/generated/endpoints';
import { ROLE_NAMES } from '../../../utils/roles';
import { INVITATION_ERROR_MESSAGES } from './InviteSheet';

export function PendingInvitations() {
  const showResult = useResultToast();
  const currentTime = useCurrentTime();
  const { data, error, refetch } = useListInvitationsQuery();
  const [sendInvitation] = useSendInvitationMutation();
  const [revokeInvitation] = useRevokeInvitationMutation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [{ id: invitationId, email, role }, setSelectedInvitation] = useState({});

  const actions = [
    {
      label: 'Resend invitation',
      icon: RotateCw,
      onPress: () =>
        showResult(sendInvitation({ invitationCreate: { email, role } }), {
          successMessage: 'Invitation sent again',
          messagesByCode: INVITATION_ERROR_MESSAGES,
        }),
    },
    {
      label: 'Revoke invitation',
      icon: MailX,
      isDestructive: true,
      onPress: () => showResult(revokeInvitation({ invitationId }), { successMessage: 'Invitation revoked' }),
    },
  ];

  const renderInvitation = (invitation) => (
    <ListRow
      key={invitation.id}
      icon={Mail}
      title={invitation.email}
      subtitle={ROLE_NAMES[invitation.role]}
      trailing={Date.parse(invitation.expiresAt) < currentTime && <Tag tone="warning" label="Expired" />}
      onPress={() => {
        setSelectedInvitation(invitation);
        setIsMenuVisible(true);
      }}
    />
  );

  return (
    <>
      {error && !data && (
        <Banner message="Couldn't load pending invitations." action={{ label: 'Retry', onPress: () => refetch() }} />
      )}
      {data?.items.length > 0 && (
        <Section title="Pending invitations">
          <Card>{data.items.map(renderInvitation)}</Card>
        </Section>
      )}
      <ActionSheet isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} title={email} actions={actions} />
    </>
  );
}
