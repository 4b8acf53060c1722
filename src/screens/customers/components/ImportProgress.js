import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { createStyles } from '../../../theme/ThemeProvider';
import { formatCount } from '../../../utils/text';
import { RowErrors } from './ImportPreview';

export function ImportProgress({ progress, preview, onDone }) {
  const styles = useStyles();
  const { createdCustomerCount, newRowCount, processedRowCount, status } = progress;

  if (status === 'completed') {
    const skippedCount = preview.duplicateRowCount + newRowCount - createdCustomerCount;
    return (
      <>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={`${formatCount(createdCustomerCount, 'customer')} imported`}
          message={skippedCount > 0 ? `Skipped ${formatCount(skippedCount, 'duplicate')}.` : 'Find them in Customers.'}
          action={{ label: 'Done', onPress: onDone }}
        />
        <RowErrors preview={preview} />
      </>
    );
  }
  return (
    <EmptyState
      icon={FileSpreadsheet}
      title={`Importing ${processedRowCount.toLocaleString('en')} of ${newRowCount.toLocaleString('en')}`}
      message="You can leave this screen. The import carries on."
    >
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={newRowCount}
        aria-valuenow={processedRowCount}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * processedRowCount) / newRowCount}%` }]} />
      </View>
    </EmptyState>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { alignSelf: 'stretch', backgroundColor: colors.surfaceRaised, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { backgroundColor: colors.accent, borderRadius: radii.pill, height: 8 },
}));
