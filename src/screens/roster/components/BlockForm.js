import { useController } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/Dialog';
import { OptionRow } from '../../../components/OptionSheet';
import { ControlledWeekdayField } from '../../../components/WeekdayField';
import {
  useCreateRosterBlockMutation,
  useDeleteRosterBlockMutation,
  useUpdateRosterBlockMutation,
} from '../../../redux/api/generated/endpoints';
import { WEEKDAY_NAMES } from '../../../utils/weekdays';
import { BLOCK_USES, formatBlockTimes, getBlockFormValues } from '../blocks';
import { useRosterForm } from '../hooks/useRosterForm';
import { blockSchema } from '../rosterForms';
import { BlockSwatch } from './BlockSwatch';
import { TimeRangeFields } from './TimeRangeFields';

/** Edits `block`, or adds one on `weekday` if it is null. */
export function BlockForm({ memberId, blocks, block, weekday, onChange }) {
  const confirm = useConfirm();
  const [createBlock] = useCreateRosterBlockMutation();
  const [updateBlock] = useUpdateRosterBlockMutation();
  const [deleteBlock, { isLoading: isDeleting }] = useDeleteRosterBlockMutation();
  const { control, handleSubmit, sendChange, isSubmitting, errorMessage } = useRosterForm({
    schema: blockSchema,
    defaultValues: getBlockFormValues({ block, weekday, blocks }),
    onChange,
  });
  const { field } = useController({ control, name: 'use' });

  const submitForm = handleSubmit((rosterBlockWrite) =>
    sendChange(
      block ? updateBlock({ blockId: block.id, rosterBlockWrite }) : createBlock({ memberId, rosterBlockWrite }),
      'Hours saved',
    ),
  );

  async function removeBlock() {
    const isConfirmed = await confirm({
      title: 'Remove these hours?',
      message: `${WEEKDAY_NAMES[block.weekday]}s, ${formatBlockTimes(block)}. Sessions in these hours stay on the schedule.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendChange(deleteBlock({ blockId: block.id }), 'Hours removed');
    }
  }

  return (
    <>
      <ControlledWeekdayField control={control} name="weekday" label="Day" />
      <TimeRangeFields control={control} />
      <Card>
        {Object.entries(BLOCK_USES).map(([use, { label, description }]) => (
          <OptionRow
            key={use}
            title={label}
            subtitle={description}
            leading={<BlockSwatch use={use} />}
            isSelected={use === field.value}
            onPress={() => field.onChange(use)}
          />
        ))}
      </Card>
      <Banner message={errorMessage} />
      <Button label="Save hours" isBusy={isSubmitting} onPress={submitForm} />
      {block && <Button label="Remove hours" variant="danger" isBusy={isDeleting} onPress={removeBlock} />}
    </>
  );
}
