import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ControlledWeekdayField } from '../../../components/WeekdayField';
import { useCopyRosterDayMutation } from '../../../redux/api/generated/endpoints';
import { WEEKDAY_NAMES } from '../../../utils/weekdays';
import { formatBlockTimes, listDayBlocks } from '../blocks';
import { useRosterForm } from '../hooks/useRosterForm';
import { dayCopySchema } from '../rosterForms';

export function DayCopyForm({ memberId, blocks, weekday, onChange }) {
  const [copyDay] = useCopyRosterDayMutation();
  const { control, handleSubmit, sendChange, isSubmitting, errorMessage } = useRosterForm({
    schema: dayCopySchema,
    defaultValues: { sourceWeekday: weekday, targetWeekdays: [] },
    onChange,
  });
  const { sourceWeekday, targetWeekdays } = useWatch({ control });
  const hasBlocks = (day) => listDayBlocks(blocks, day).length > 0;
  const replacedNames = WEEKDAY_NAMES.filter(
    (_, day) => day !== sourceWeekday && targetWeekdays.includes(day) && hasBlocks(day),
  );
  const submitForm = handleSubmit((rosterDayCopy) => sendChange(copyDay({ memberId, rosterDayCopy }), 'Hours copied'));

  return (
    <>
      <ControlledWeekdayField
        control={control}
        name="sourceWeekday"
        label="Copy from"
        hint={listDayBlocks(blocks, sourceWeekday).map(formatBlockTimes).join(', ')}
        isWeekdayDisabled={(day) => !hasBlocks(day)}
      />
      <ControlledWeekdayField
        control={control}
        name="targetWeekdays"
        label="Copy to"
        isWeekdayDisabled={(day) => day === sourceWeekday}
      />
      {replacedNames.length > 0 && (
        <Banner tone="warning" message={`This replaces the hours on ${replacedNames.join(', ')}.`} />
      )}
      <Banner message={errorMessage} />
      <Button label="Copy hours" isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
