import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../components/Toast';
import { applyChanges } from '../utils/applyChanges';
import { getErrorMessage } from '../utils/errorMessages';
import { pickChangedFields } from '../utils/pickChangedFields';

/**
 * Keeps a react-hook-form `form` from overwriting a concurrent edit of `record`, which is live, or undefined while new.
 * `toValues(record)` must include `version`, which the save sends back. An unedited form follows `record`.
 *
 * Returns Banner props while the save's `error` is a version conflict. Their action calls `refetch`, takes the latest
 * values, applies `pickEdits(values, previousValues, latestValues)` over them, and calls `clearError`.
 */
export function useVersionConflict({
  form,
  record,
  toValues,
  refetch,
  error,
  clearError,
  pickEdits = pickChangedFields,
}) {
  const showToast = useToast();
  const { isDirty, defaultValues } = form.formState;

  function rebaseForm(latestRecord) {
    const latestValues = toValues(latestRecord);
    const edits = pickEdits(form.getValues(), defaultValues, latestValues);
    form.reset(latestValues);
    applyChanges(form, edits);
  }

  // The stored cache can hold a record without a version. Saving its values would skip the server's check.
  const isUnversioned = defaultValues.version === undefined;
  const isOutdated = record?.version > (defaultValues.version ?? 0);
  const followRecord = useEffectEvent(() => (isDirty ? rebaseForm(record) : form.reset(toValues(record))));
  useEffect(() => {
    if (isOutdated && (!isDirty || isUnversioned)) {
      followRecord();
    }
  }, [isDirty, isOutdated, isUnversioned]);

  async function reloadRecord() {
    const result = await refetch();
    if (result.error) {
      showToast({ message: getErrorMessage(result.error), tone: 'danger' });
      return;
    }
    rebaseForm(result.data);
    clearError();
    showToast({ message: 'Reloaded. Your own edits are still here to save.' });
  }

  return error?.code === 'version_conflict'
    ? { message: getErrorMessage(error), action: { label: 'Reload', onPress: reloadRecord } }
    : undefined;
}
