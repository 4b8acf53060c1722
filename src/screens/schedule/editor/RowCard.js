import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';

const BATCH_SIZE = 30;

/** A Card with a row for each of `items`, inside a scrolling screen. It mounts a long list in batches. */
export function RowCard({ items, renderRow, initialRowCount = BATCH_SIZE }) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const hiddenCount = items.length - rowCount;
  return (
    <Card>
      {items.slice(0, rowCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={`Show more (${hiddenCount})`}
          onPress={() => setRowCount(rowCount + BATCH_SIZE)}
        />
      )}
    </Card>
  );
}
