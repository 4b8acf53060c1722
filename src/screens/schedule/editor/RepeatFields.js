import { skipToken } from '@reduxjs/toolkit/query';
import Repeat from 'lucide-react-native/icons/repeat';
import { useController, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { DateField } from '../../../components/DateTimeField';
import { SelectField } from '../../../components/SelectField';
import { ControlledTextField } from '../../../components/TextField';
import { WeekdayField } from '../../../components/WeekdayField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useSeriesOccurrencesQuery } from '../../../redux/api/sessionsApi';
import { formatCount } from '../../../utils/text';
import { formatWallDate, toWallDate } from '../../../utils/wallClock';
import { getWeekday, WEEKDAY_NAMES } from '../../../utils/weekdays';
import { ConflictList } from './ConflictList';
import { countOccurrences, getRepeatEndDate, toRecurrence } from './recurrence';
import { findPeriodError } from './sessionForm';

const REPEAT_OPTIONS = [
  { value: 'never', label: "Doesn't repeat" },
  { value: 'count', label: 'Weekly, a number of times' },
  { value: 'date', label: 'Weekly, until a date' },
];

function SeriesPreview({ control, sessionId }) {
  const { timeZone } = useWorkspace();
  const values = useWatch({ control });
  const location = useDebouncedValue(values.location);
  const { start, end, staffIds } = values;
  const isValid = !findPeriodError(values) && countOccurrences(values, timeZone) > 1;
  const { currentData } = useSeriesOccurrencesQuery(
    isValid ? { start, end, staffIds, location, sessionId, repeat: toRecurrence(values, timeZone) } : skipToken,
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
      <Banner tone="warning" message={`${summary} Conflicts on ${failingCount} of them:`} />
      <ConflictList conflicts={occurrences.flatMap((occurrence) => occurrence.conflicts)} />
    </>
  );
}

function RepeatWeekdaysField({ control }) {
  const { timeZone } = useWorkspace();
  const { field } = useController({ control, name: 'repeatWeekdays' });
  const startWeekday = getWeekday(toWallDate(useWatch({ control, name: 'start' }), timeZone));
  return (
    <WeekdayField
      label="Repeat on"
      hint={`To leave out ${WEEKDAY_NAMES[startWeekday]}s, change the start date.`}
      value={[startWeekday, ...field.value]}
      onChange={(weekdays) => field.onChange(weekdays.filter((weekday) => weekday !== startWeekday))}
    />
  );
}

function EndDateField({ control }) {
  const { timeZone } = useWorkspace();
  const { field, fieldState } = useController({ control, name: 'repeatEndDate' });
  const start = useWatch({ control, name: 'start' });
  return (
    <DateField
      label="Repeat until"
      value={getRepeatEndDate({ start, repeatEndDate: field.value }, timeZone)}
      minimumDate={toWallDate(start, timeZone)}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

/** The weekly repeat, with the dates that would fail. `session` is undefined for a new session. */
export function RepeatFields({ control, session }) {
  const repeatMode = useWatch({ control, name: 'repeatMode' });
  const isRepeating = repeatMode !== 'never';
  return (
    <>
      <SelectField
        control={control}
        name="repeatMode"
        label={session?.seriesId ? 'Repeat after this date' : 'Repeat'}
        icon={Repeat}
        hint={isRepeating && session?.bookings.length > 0 ? 'The new dates start without attendees.' : undefined}
        options={REPEAT_OPTIONS}
      />
      {isRepeating && <RepeatWeekdaysField control={control} />}
      {repeatMode === 'count' && (
        <ControlledTextField control={control} name="repeatCount" label="Number of sessions" inputMode="numeric" />
      )}
      {repeatMode === 'date' && <EndDateField control={control} />}
      {isRepeating && <SeriesPreview control={control} sessionId={session?.id} />}
    </>
  );
}
