import { useState } from 'react';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useCurrentMember, useIsAdmin } from '../../hooks/useWorkspace';
import { useGetRosterQuery } from '../../redux/api/generated/endpoints';
import { ExceptionList } from './components/ExceptionList';
import { Legend } from './components/Legend';
import { MemberChips } from './components/MemberChips';
import { RosterNotices } from './components/RosterNotices';
import { RosterSheets } from './components/RosterSheets';
import { WeekdayHeadings, WeekGrid, WeekGridSkeleton } from './components/WeekGrid';
import { useRosterSheets } from './hooks/useRosterSheets';

export function RosterScreen({ route }) {
  const currentMember = useCurrentMember();
  const isAdmin = useIsAdmin();
  const [selectedId, setSelectedId] = useState(route.params?.memberId ?? currentMember.id);
  const memberId = isAdmin ? selectedId : currentMember.id;
  const query = useGetRosterQuery({ memberId });
  const refreshControl = usePullToRefresh(query.refetch);
  const sheets = useRosterSheets(query.currentData);
  const openDaySheet = (weekday) => sheets.openSheet('day', { weekday });

  return (
    <Screen>
      <ScreenHeader
        title="Roster"
        action={isAdmin && { label: 'Add', disabled: !query.currentData, onPress: () => sheets.openSheet('add') }}
        offlineMessage={isAdmin ? "You're offline. Reconnect to change the roster." : undefined}
      />
      {isAdmin && <MemberChips selectedId={memberId} onSelect={setSelectedId} />}
      <QueryContent query={query} subject="this roster" skeleton={<WeekGridSkeleton />}>
        {(roster) => (
          <>
            <RosterNotices roster={roster} sheets={sheets} />
            <WeekdayHeadings onSelectDay={openDaySheet} />
            <ScrollContent refreshControl={refreshControl}>
              <WeekGrid
                blocks={roster.blocks}
                onSelectBlock={(block) =>
                  isAdmin ? sheets.openBlockEditor(block.weekday, block) : openDaySheet(block.weekday)
                }
                onAddBlock={isAdmin ? sheets.openBlockEditor : undefined}
              />
              <Legend />
              <ExceptionList
                exceptions={roster.exceptions}
                onSelect={isAdmin ? (exception) => sheets.openSheet('exception', { exception }) : undefined}
              />
            </ScrollContent>
            <RosterSheets key={memberId} memberId={memberId} roster={roster} sheets={sheets} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
