import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { BLOCK_USES } from '../blocks';
import { BlockSwatch } from './BlockSwatch';

export function Legend() {
  return (
    <Card>
      {Object.entries(BLOCK_USES).map(([use, { label }]) => (
        <ListRow key={use} title={label} leading={<BlockSwatch use={use} />} style={styles.row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm } });
