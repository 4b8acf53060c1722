import { skipToken } from '@reduxjs/toolkit/query';
import Repeat from 'lucide-react-native/icons/repeat';
import { useController, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { DateField } from '../../../components/DateTimeField';
import { SelectField } from '../../../components/SelectField';
import { ControlledTextField } from '../../../components/TextField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useSeriesOccurrencesQuery } from '../../../redux/api/sessionsApi';
import { formatCount } from '../../../utils/text';
import { formatWallDate, toWallDate } from '../../../utils/wallClock';
import { ConflictList } from './ConflictList';
import { countOccurrences, findPeriodError, toRecurrence } from './sessionForm';

const REPEAT_OPTIONS = [
  { value: 'never', label: "Doesn't repeat" },
  { value: 'count', label: 'Weekly, a number of times' },
  { value: 'date', label: 'Weekly, until a date' },
];

function SeriesPreview({ control }) {
  const { timeZone } = useWorkspace();
  const values = useWatch({ control });
  const location = useDebouncedValue(values.location);
  const { start, end, staffIds } = values;
  const isValid = !findPeriodError(values) && countOccurrences(values, timeZone) > 1;
  const { currentData } = useSeriesOccurrencesQuery(
    isValid ? { start, end, staffIds, location, repeat: toRecurrence(values) } : skipToken,
  );
  if (!currentData) {
    return null;
  }

  const occurrences = currentData.items;
  const failingCount = occurrences.filter((occurrence) => occurrence.conflicts.length > 0).length;
  const summary = `${formatCount(occurrences.length, 'date')}, the last on ${formatWallDate(occurrences.at(-1).date)}.`;
  if (failingCount === 0) {
    return <Banner tone="accent" icon={Repeat} message={summary} />;
  }
  return (
    <>
      <Banner tone="warning" message={`${summary} ${formatCount(failingCount, 'has', 'have')} a conflict:`} />
      <ConflictList conflicts={occurrences.flatMap((occurrence) => occurrence.conflicts)} />
    </>
  );
}

function EndDateField({ control }) {
  const { timeZone } = useWorkspace();
  const { field, fieldState } = useController({ control, name: 'repeatEndDate' });
  const start = useWatch({ control, name: 'start' });
  return (
    <DateField
      label="Repeat until"
      value={field.value}
      minimumDate={toWallDate(start, timeZone)}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

/** The weekly repeat of a new session, with the dates that would fail. */
export function RepeatFields({ control }) {
  const repeatMode = useWatch({ control, name: 'repeatMode' });
  return (
    <>
      <SelectField control={control} name="repeatMode" label="Repeat" icon={Repeat} options={REPEAT_OPTIONS} />
      {repeatMode === 'count' && (
        <ControlledTextField control={control} name="repeatCount" label="Number of weeks" inputMode="numeric" />
      )}
      {repeatMode === 'date' && <EndDateField control={control} />}
      {repeatMode !== 'never' && <SeriesPreview control={control} />}
    </>
  );
}
