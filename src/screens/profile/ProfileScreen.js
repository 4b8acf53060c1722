import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TabHeader } from '../../components/TabHeader';
import { Tag } from '../../components/Tag';
import { useSignOut } from '../../hooks/useSignOut';
import { useCurrentMember, useWorkspace } from '../../hooks/useWorkspace';
import { ROLE_NAMES } from '../../utils/roles';

export function ProfileScreen() {
  const member = useCurrentMember();
  const workspace = useWorkspace();
  const signOut = useSignOut();
  return (
    <Screen>
      <TabHeader title="Profile" />
      <ScrollContent>
        <Card>
          <ListRow
            leading={<Avatar name={member.name} size={56} />}
            title={member.name}
            subtitle={`${workspace.name} · ${workspace.timeZone}`}
            trailing={<Tag label={ROLE_NAMES[member.role]} />}
          />
        </Card>
        <Button label="Sign out" variant="danger" onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
