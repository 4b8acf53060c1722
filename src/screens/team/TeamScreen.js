import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useCurrentMember, useMembers } from '../../hooks/useWorkspace';
import { ROLE_NAMES } from '../../utils/roles';
import { formatCount } from '../../utils/text';
import { InviteSheet } from './components/InviteSheet';
import { MemberSheet } from './components/MemberSheet';
import { PendingInvitations } from './components/PendingInvitations';

export function TeamScreen() {
  const members = useMembers();
  const currentMember = useCurrentMember();
  const [isInviting, setIsInviting] = useState(false);
  const [memberSheet, setMemberSheet] = useState({ isVisible: false });

  const isEditable = ({ id, role }) => id !== currentMember.id && role !== 'owner';

  function renderMember(member) {
    const { id, name, email, role } = member;
    const isCurrentMember = id === currentMember.id;
    const tagStyle = !isEditable(member) && members.some(isEditable) && styles.chevronInset;
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} />}
        title={isCurrentMember ? `${name} (you)` : name}
        subtitle={email}
        subtitleLineCount={1}
        trailing={<Tag label={ROLE_NAMES[role]} tone={role === 'staff' ? 'neutral' : 'accent'} style={tagStyle} />}
        onPress={isEditable(member) ? () => setMemberSheet({ isVisible: true, memberId: id }) : undefined}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Team" />
      <ScrollContent>
        <Section title={formatCount(members.length, 'member')}>
          <Card>{members.map(renderMember)}</Card>
        </Section>
        <PendingInvitations />
        <Button label="Invite a teammate" icon={UserRoundPlus} onPress={() => setIsInviting(true)} />
      </ScrollContent>
      <InviteSheet isVisible={isInviting} onClose={() => setIsInviting(false)} />
      <MemberSheet {...memberSheet} onClose={() => setMemberSheet({ ...memberSheet, isVisible: false })} />
    </Screen>
  );
}

// Aligns the tag of a row without a chevron with the other tags.
const styles = StyleSheet.create({ chevronInset: { marginRight: 30 } });
