import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DoorMark } from '../../components/DoorMark';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Tag } from '../../components/Tag';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSignOut } from '../../hooks/useSignOut';
import { useDeviceDispatch, useDeviceSelector } from '../../redux/DeviceStoreProvider';
import { useListReceivedInvitationsQuery, useListWorkspacesQuery } from '../../redux/api/generated/endpoints';
import { workspaceSelected } from '../../redux/slices/auth';
import { selectOutboxEntries } from '../../redux/slices/outbox';
import { ROLE_NAMES } from '../../utils/roles';
import { formatCount } from '../../utils/text';
import { AuthHeading } from './components/AuthHeading';
import { CreateWorkspaceForm } from './components/CreateWorkspaceForm';
import { ReceivedInvitations } from './components/ReceivedInvitations';

function describeAccessLoss({ deletedMessageCount }) {
  const deletion = ` ${formatCount(deletedMessageCount, 'unsent message was', 'unsent messages were')} deleted from this phone.`;
  return `You no longer have access to the workspace you were in.${deletedMessageCount > 0 ? deletion : ''}`;
}

/** Chooses, switches or joins a workspace. A user with none and no invitation creates one here. */
export function WorkspacesScreen({ navigation }) {
  const dispatch = useDeviceDispatch();
  const { user, workspaceId, accessLoss } = useDeviceSelector((state) => state.auth);
  const unsentCount = useSelector((state) => selectOutboxEntries(state).length);
  const signOut = useSignOut();
  const query = useListWorkspacesQuery();
  const invitationsQuery = useListReceivedInvitationsQuery();
  const invitations = invitationsQuery.data?.items ?? [];
  const refreshControl = usePullToRefresh(() => {
    invitationsQuery.refetch();
    return query.refetch();
  });

  const renderWorkspace = ({ id, name, role }) => (
    <ListRow
      key={id}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={ROLE_NAMES[role]}
      trailing={id === workspaceId && <Tag label="Current" />}
      onPress={() => (id === workspaceId ? navigation.goBack() : dispatch(workspaceSelected(id)))}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        action={workspaceId ? undefined : { label: 'Sign out', onPress: signOut }}
        offlineMessage="You're offline"
      />
      <Banner isFullWidth tone="warning" message={accessLoss && describeAccessLoss(accessLoss)} />
      <Banner
        isFullWidth
        tone="warning"
        message={
          unsentCount > 0 &&
          `If you switch, ${formatCount(unsentCount, 'unsent message')} will wait until you come back.`
        }
      />
      <QueryContent query={invitationsQuery.isLoading ? invitationsQuery : query} subject="your workspaces">
        {({ items }) => (
          <ScrollContent refreshControl={refreshControl}>
            {items.length === 0 && invitations.length === 0 ? (
              <CreateWorkspaceForm />
            ) : (
              <>
                <AuthHeading icon={DoorMark} title="Choose a workspace" message={`Signed in as ${user?.email}`} />
                {items.length > 0 && <Card>{items.map(renderWorkspace)}</Card>}
                <ReceivedInvitations invitations={invitations} />
                <Button
                  variant="secondary"
                  label="New workspace"
                  onPress={() => navigation.navigate('CreateWorkspace')}
                />
              </>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
