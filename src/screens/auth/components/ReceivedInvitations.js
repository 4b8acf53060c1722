import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { ROLE_NAMES } from '../../../utils/roles';
import { InvitationSheet } from './InvitationSheet';

export function ReceivedInvitations({ invitations }) {
  const [sheet, setSheet] = useState({ isVisible: false });
  return (
    <>
      {invitations.length > 0 && (
        <Section title="Invitations">
          <Card>
            {invitations.map((invitation) => (
              <ListRow
                key={invitation.id}
                icon={MailOpen}
                title={invitation.workspaceName}
                subtitle={`${ROLE_NAMES[invitation.role]} · invited by ${invitation.inviterName}`}
                onPress={() => setSheet({ isVisible: true, invitation })}
              />
            ))}
          </Card>
        </Section>
      )}
      <InvitationSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
    </>
  );
}
