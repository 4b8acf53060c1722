import Copy from 'lucide-react-native/icons/copy';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useIsAdmin } from '../../../hooks/useWorkspace';
import { describeBlockUse, formatBlockTimes, getBlockUse } from '../blocks';
import { BlockSwatch } from './BlockSwatch';

/** One day's blocks as rows, which stay readable and pressable however short a block is. */
export function DayHours({ blocks, onEdit, onAdd, onCopy }) {
  const isAdmin = useIsAdmin();
  return (
    <>
      <Card>
        {blocks.length === 0 && <ListRow title="No hours on this day" />}
        {blocks.map((block) => (
          <ListRow
            key={block.id}
            leading={<BlockSwatch use={getBlockUse(block)} />}
            title={formatBlockTimes(block)}
            subtitle={describeBlockUse(block)}
            onPress={isAdmin ? () => onEdit(block) : undefined}
          />
        ))}
      </Card>
      {isAdmin && <Button label="Add hours" onPress={onAdd} />}
      {isAdmin && blocks.length > 0 && (
        <Button label="Copy to other days" variant="secondary" icon={Copy} onPress={onCopy} />
      )}
    </>
  );
}
