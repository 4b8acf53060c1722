import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TimeField } from '../../../components/DateTimeField';
import { spacing } from '../../../theme/tokens';

/** Binds the react-hook-form fields startTime and endTime. */
export function TimeRangeFields({ control }) {
  const { field: start } = useController({ control, name: 'startTime', rules: { deps: ['endTime'] } });
  const { field: end, fieldState } = useController({ control, name: 'endTime' });
  return (
    <View style={styles.row}>
      <TimeField label="Start" value={start.value} onChange={start.onChange} style={styles.field} />
      <TimeField
        label="End"
        value={end.value}
        onChange={end.onChange}
        error={fieldState.error?.message}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
