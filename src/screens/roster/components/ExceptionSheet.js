import { useController } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/DateTimeField';
import { useConfirm } from '../../../components/Dialog';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { ControlledTextField } from '../../../components/TextField';
import { useToday } from '../../../hooks/useToday';
import { useWorkspace } from '../../../hooks/useWorkspace';
import {
  useCreateAvailabilityExceptionMutation,
  useDeleteAvailabilityExceptionMutation,
  useUpdateAvailabilityExceptionMutation,
} from '../../../redux/api/generated/endpoints';
import { EXCEPTION_KINDS, formatExceptionPeriod, getExceptionValues, getNewExceptionValues } from '../exceptions';
import { useRosterForm } from '../hooks/useRosterForm';
import { createExceptionSchema } from '../rosterForms';
import { TimeRangeFields } from './TimeRangeFields';

/** Edits `exception`, or without it adds one of `kind`. The form lives outside the sheet, so closing keeps the input. */
export function ExceptionSheet({ isVisible, onClose, kind, exception, memberId, onChange }) {
  const confirm = useConfirm();
  const { timeZone } = useWorkspace();
  const today = useToday();
  const isTimeOff = kind === 'timeOff';
  const { label } = EXCEPTION_KINDS[kind];
  const [createException] = useCreateAvailabilityExceptionMutation();
  const [updateException] = useUpdateAvailabilityExceptionMutation();
  const [deleteException, { isLoading: isDeleting }] = useDeleteAvailabilityExceptionMutation();
  const { control, handleSubmit, reset, sendChange, isSubmitting, errorMessage } = useRosterForm({
    schema: createExceptionSchema(kind, timeZone),
    defaultValues: exception ? getExceptionValues(exception, timeZone) : getNewExceptionValues(kind, today),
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
    const request = exception
      ? updateException({ exceptionId: exception.id, availabilityExceptionWrite })
      : createException({ memberId, availabilityExceptionWrite });
    if (await sendChange(request, `${label} ${exception ? 'saved' : 'added'}`)) {
      reset();
    }
  });

  async function removeException() {
    const isConfirmed = await confirm({
      title: `Remove ${label.toLowerCase()}?`,
      message: `The usual weekly hours will apply on ${formatExceptionPeriod(exception, timeZone)}.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendChange(deleteException({ exceptionId: exception.id }), `${label} removed`);
    }
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={label}>
      <DateField
        label={isTimeOff ? 'First day' : 'Date'}
        value={startDate.value}
        minimumDate={exception ? undefined : today}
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
      <Button
        label={`${exception ? 'Save' : 'Add'} ${label.toLowerCase()}`}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      {exception && (
        <Button
          label={`Remove ${label.toLowerCase()}`}
          variant="danger"
          isBusy={isDeleting}
          onPress={removeException}
        />
      )}
    </Sheet>
  );
}
