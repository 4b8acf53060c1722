import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/ThemeProvider';
import { formatCount } from '../../../utils/text';
import { describeRowError } from '../importMessages';
import { CustomerRow } from './CustomerRow';

export function ImportCounts({ fileName, preview }) {
  const styles = useStyles();
  const { duplicateRowCount, ignoredColumns, invalidRowCount, newRowCount } = preview;
  const rowCount = formatCount(newRowCount + duplicateRowCount + invalidRowCount, 'row');
  return (
    <Card>
      <ListRow
        icon={FileSpreadsheet}
        title={fileName}
        subtitle={ignoredColumns.length > 0 ? `${rowCount} · Leaving out ${ignoredColumns.join(', ')}` : rowCount}
        subtitleLineCount={4}
      />
      <View style={styles.counts}>
        <Count label="New" count={newRowCount} color="accentText" />
        <Count label={duplicateRowCount === 1 ? 'Duplicate' : 'Duplicates'} count={duplicateRowCount} color="text" />
        <Count
          label={invalidRowCount === 1 ? 'Problem' : 'Problems'}
          count={invalidRowCount}
          color={invalidRowCount > 0 ? 'danger' : 'text'}
        />
      </View>
    </Card>
  );
}

function Count({ label, count, color }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${count}`} style={styles.count}>
      <Text variant="title" color={color}>
        {count.toLocaleString('en')}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

export function ImportRows({ preview }) {
  return (
    <>
      <RowErrors preview={preview} />
      {preview.sampleRows.length > 0 && (
        <Section title="Preview">
          <Card>
            {preview.sampleRows.map((row, index) => (
              <CustomerRow key={index} customer={row} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function RowErrors({ preview: { invalidRowCount, rowErrors } }) {
  if (invalidRowCount === 0) {
    return null;
  }
  const unlistedCount = invalidRowCount - rowErrors.length;
  const advice = 'Fix these rows and import the file again. Nobody is added twice.';
  return (
    <Section
      title="Rows left out"
      footer={unlistedCount > 0 ? `And ${formatCount(unlistedCount, 'more row')}. ${advice}` : advice}
    >
      <Card>
        {rowErrors.map((rowError) => (
          <ListRow
            key={rowError.rowNumber}
            title={`Row ${rowError.rowNumber}`}
            subtitle={describeRowError(rowError)}
            subtitleLineCount={0}
          />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  counts: { flexDirection: 'row', paddingVertical: spacing.md },
  count: { alignItems: 'center', flex: 1 },
}));
