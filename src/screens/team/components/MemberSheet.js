import Crown from 'lucide-react-native/icons/crown';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useCurrentMember, useMember } from '../../../hooks/useWorkspace';
import { hues } from '../../../theme/tokens';
import { useMemberActions } from '../hooks/useMemberActions';
import { RoleOptions } from './RoleOptions';

export function MemberSheet({ isVisible, onClose, memberId }) {
  const member = useMember(memberId);
  const isOwner = useCurrentMember().role === 'owner';
  const { changeRole, confirmRemoval, confirmTransfer } = useMemberActions(member);

  const closeAndCall = (action) => () => {
    onClose();
    action();
  };

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={member?.name}>
      <RoleOptions value={member?.role} onChange={changeRole} />
      <Card>
        {isOwner && (
          <ListRow
            icon={Crown}
            hue={hues.amber}
            title="Make owner"
            hasChevron={false}
            onPress={closeAndCall(confirmTransfer)}
          />
        )}
        <ListRow
          icon={UserRoundMinus}
          isDestructive
          title="Remove from team"
          hasChevron={false}
          onPress={closeAndCall(confirmRemoval)}
        />
      </Card>
    </Sheet>
  );
}
