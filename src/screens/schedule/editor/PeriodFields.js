import { useWatch } from 'react-hook-form';
import { DateTimeField } from '../../../components/DateTimeField';
import { applyChanges } from '../../../utils/applyChanges';
import { findPeriodError, getStartChanges } from './sessionForm';

export function PeriodFields({ form }) {
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  return (
    <>
      <DateTimeField
        label="Start"
        value={start}
        onChange={(instant) => applyChanges(form, getStartChanges({ start, end }, instant))}
      />
      <DateTimeField
        label="End"
        value={end}
        error={findPeriodError({ start, end })}
        onChange={(instant) => applyChanges(form, { end: instant })}
      />
    </>
  );
}
