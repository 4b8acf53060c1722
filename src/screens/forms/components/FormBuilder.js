import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ControlledSwitchRow } from '../../../components/ControlledSwitchRow';
import { useConfirm } from '../../../components/Dialog';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { ControlledTextField } from '../../../components/TextField';
import { useToast } from '../../../components/Toast';
import { useResultToast } from '../../../hooks/useResultToast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useVersionConflict } from '../../../hooks/useVersionConflict';
import {
  useCreateFormMutation,
  useDeleteFormMutation,
  useUpdateFormMutation,
} from '../../../redux/api/generated/endpoints';
import { getErrorMessage, getInvalidFormMessage } from '../../../utils/errorMessages';
import { formSchema, toFormDefinition, toFormValues } from '../formDefinition';
import { pickFormEdits } from '../formEdits';
import { FieldList } from './FieldList';

const ERROR_MESSAGES = { form_limit_reached: "You've reached the limit of forms. Delete one that you no longer use." };

export function FormBuilder({ savedForm, refetchForm }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showResult = useResultToast();
  const [createForm, creation] = useCreateFormMutation();
  const [updateForm, update] = useUpdateFormMutation();
  const [deleteForm, deletion] = useDeleteFormMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: toFormValues(savedForm) });
  const { control, formState, handleSubmit } = form;
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);
  const saveError = creation.error ?? update.error;
  const problemMessage = getInvalidFormMessage(formState) ?? (saveError && getErrorMessage(saveError, ERROR_MESSAGES));
  const conflictBanner = useVersionConflict({
    form,
    record: savedForm,
    toValues: toFormValues,
    refetch: refetchForm,
    error: saveError,
    clearError: update.reset,
    pickEdits: pickFormEdits,
  });

  async function saveForm(values) {
    const formDefinition = toFormDefinition(values);
    const { data } = await (savedForm
      ? updateForm({ formId: savedForm.id, formUpdate: formDefinition })
      : createForm({ formDefinition }));
    if (data) {
      allowLeaving();
      showToast({ message: 'Form saved' });
      navigation.popTo('Form', { formId: data.id });
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${savedForm.title}?`,
      message: 'Its link stops working and its answers are erased. The customers and bookings that it made stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await showResult(deleteForm({ formId: savedForm.id }), { successMessage: 'Form deleted' }))) {
      allowLeaving();
      navigation.popTo('Forms');
    }
  }

  return (
    <>
      <ScreenHeader
        title={savedForm ? 'Edit form' : 'New form'}
        action={{ label: 'Save', isBusy: formState.isSubmitting, onPress: handleSubmit(saveForm) }}
        offlineMessage="You're offline. Reconnect to save this form."
      />
      <Banner isFullWidth message={problemMessage} {...conflictBanner} />
      <ScrollContent>
        <ControlledTextField control={control} name="title" label="Title" placeholder="Book a trial class" />
        <ControlledTextField
          control={control}
          name="description"
          label="Introduction"
          placeholder="Optional"
          multiline
        />
        <FieldList control={control} />
        <Card>
          <ControlledSwitchRow
            control={control}
            name="active"
            title="Active"
            subtitle="When this is off, the link says that the form is closed."
          />
        </Card>
        {savedForm && (
          <Button label="Delete form" variant="danger" isBusy={deletion.isLoading} onPress={confirmDeletion} />
        )}
      </ScrollContent>
    </>
  );
}
