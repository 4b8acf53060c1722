import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { ListSkeleton } from '../components/Skeleton';
import { useSignOut } from '../hooks/useSignOut';
import { CurrentMemberContext, MembersContext, WorkspaceContext } from '../hooks/useWorkspace';
import { useDeviceDispatch } from '../redux/DeviceStoreProvider';
import {
  useGetCurrentMemberQuery,
  useGetCurrentWorkspaceQuery,
  useListMembersQuery,
} from '../redux/api/generated/endpoints';
import { workspaceSelected } from '../redux/slices/auth';

function LoadFailure({ error, onRetry }) {
  const dispatch = useDeviceDispatch();
  const signOut = useSignOut();
  return (
    <ScrollContent contentStyle={styles.content}>
      <ErrorState error={error} subject="your workspace" onRetry={onRetry} />
      <Button variant="link" label="Switch workspace" onPress={() => dispatch(workspaceSelected(null))} />
      <Button variant="link" label="Sign out" onPress={signOut} />
    </ScrollContent>
  );
}

/** Loads what every screen needs, from the cache when offline, and provides it to the hooks of useWorkspace.js. */
export function WorkspaceGate({ children }) {
  const workspace = useGetCurrentWorkspaceQuery();
  const currentMember = useGetCurrentMemberQuery();
  const members = useListMembersQuery();

  const pendingQueries = [workspace, currentMember, members].filter((query) => !query.data);
  if (pendingQueries.length > 0) {
    const error = pendingQueries.find((query) => query.isError && !query.isFetching)?.error;
    const refetchQueries = () => pendingQueries.forEach((query) => query.refetch());
    return <Screen>{error ? <LoadFailure error={error} onRetry={refetchQueries} /> : <ListSkeleton />}</Screen>;
  }

  return (
    <WorkspaceContext value={workspace.data}>
      <CurrentMemberContext value={currentMember.data}>
        <MembersContext value={members.data.items}>{children}</MembersContext>
      </CurrentMemberContext>
    </WorkspaceContext>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 0 } });
