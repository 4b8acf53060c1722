import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ListSkeleton } from '../components/Skeleton';
import { CurrentMemberContext, MembersContext, WorkspaceContext } from '../hooks/useWorkspace';
import {
  useGetCurrentMemberQuery,
  useGetCurrentWorkspaceQuery,
  useListMembersQuery,
} from '../redux/api/generated/endpoints';

/** Loads what every screen needs, from the cache when offline, and provides it to the hooks of useWorkspace.js. */
export function WorkspaceGate({ children }) {
  const workspace = useGetCurrentWorkspaceQuery();
  const currentMember = useGetCurrentMemberQuery();
  const members = useListMembersQuery();

  const pendingQueries = [workspace, currentMember, members].filter((query) => !query.data);
  if (pendingQueries.length > 0) {
    const error = pendingQueries.find((query) => query.isError && !query.isFetching)?.error;
    const refetchQueries = () => pendingQueries.forEach((query) => query.refetch());
    return (
      <Screen>
        {error ? <ErrorState error={error} subject="your workspace" onRetry={refetchQueries} /> : <ListSkeleton />}
      </Screen>
    );
  }

  return (
    <WorkspaceContext value={workspace.data}>
      <CurrentMemberContext value={currentMember.data}>
        <MembersContext value={members.data.items}>{children}</MembersContext>
      </CurrentMemberContext>
    </WorkspaceContext>
  );
}
