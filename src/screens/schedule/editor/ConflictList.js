import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { useMember, useWorkspace } from '../../../hooks/useWorkspace';
import { formatWallDate } from '../../../utils/wallClock';
import { RowCard } from './RowCard';
import { formatConflictReason, isUnavailability } from './conflictText';

/** Leaves the controls below the list in view. */
const INITIAL_ROW_COUNT = 3;

function ConflictRow({ conflict }) {
  const { timeZone } = useWorkspace();
  const subject = useMember(conflict.memberId)?.name ?? 'The room';
  return (
    <ListRow
      title={subject}
      subtitle={formatConflictReason(conflict, timeZone)}
      subtitleLineCount={3}
      trailing={
        <Tag
          label={formatWallDate(conflict.date, 'EEE d MMM')}
          tone={isUnavailability(conflict) ? 'danger' : 'warning'}
        />
      }
    />
  );
}

export function ConflictList({ conflicts }) {
  return (
    <RowCard
      initialRowCount={INITIAL_ROW_COUNT}
      items={conflicts}
      renderRow={(conflict, index) => <ConflictRow key={index} conflict={conflict} />}
    />
  );
}
