import { useController } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/DateTimeField';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { ControlledTextField } from '../../../components/TextField';
import { useToday } from '../../../hooks/useToday';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useCreateAvailabilityExceptionMutation } from '../../../redux/api/generated/endpoints';
import { EXCEPTION_KINDS } from '../exceptions';
import { useRosterForm } from '../hooks/useRosterForm';
import { createExceptionSchema } from '../rosterForms';
import { TimeRangeFields } from './TimeRangeFields';

/** Adds time off or extra availability. The form lives outside the sheet, so closing it keeps the input. */
export function ExceptionSheet({ isVisible, onClose, kind, memberId, onChange }) {
  const { timeZone } = useWorkspace();
  const today = useToday();
  const isTimeOff = kind === 'timeOff';
  const { label } = EXCEPTION_KINDS[kind];
  const [createException] = useCreateAvailabilityExceptionMutation();
  const { control, handleSubmit, reset, sendChange, isSubmitting, errorMessage } = useRosterForm({
    schema: createExceptionSchema(kind, timeZone),
    defaultValues: {
      startDate: today,
      endDate: today,
      isAllDay: isTimeOff,
      startTime: '09:00',
      endTime: '17:00',
      note: '',
    },
    onChange,
  });
  const { field: startDate } = useController({ control, name: 'startDate' });
  const { field: endDate, fieldState: endDateState } = useController({ control, name: 'endDate' });
  const { field: isAllDay } = useController({ control, name: 'isAllDay' });

  function changeStartDate(date) {
    startDate.onChange(date);
    if (!isTimeOff || endDate.value === startDate.value || endDate.value < date) {
      endDate.onChange(date);
    }
  }

  const submitForm = handleSubmit(async (availabilityExceptionWrite) => {
    if (await sendChange(createException({ memberId, availabilityExceptionWrite }), `${label} added`)) {
      reset();
    }
  });

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={label}>
      <DateField
        label={isTimeOff ? 'First day' : 'Date'}
        value={startDate.value}
        minimumDate={today}
        onChange={changeStartDate}
      />
      {isTimeOff && (
        <>
          <DateField
            label="Last day"
            value={endDate.value}
            minimumDate={startDate.value}
            error={endDateState.error?.message}
            onChange={endDate.onChange}
          />
          <Card>
            <SwitchRow title="All day" value={isAllDay.value} onValueChange={isAllDay.onChange} />
          </Card>
        </>
      )}
      {!isAllDay.value && <TimeRangeFields control={control} />}
      <ControlledTextField control={control} name="note" label="Note" placeholder="Optional" returnKeyType="done" />
      <Banner message={errorMessage} />
      <Button label={`Add ${label.toLowerCase()}`} isBusy={isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
