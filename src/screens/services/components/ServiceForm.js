import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Banner } from '../../../components/Banner';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { ControlledTextField } from '../../../components/TextField';
import { useToast } from '../../../components/Toast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useVersionConflict } from '../../../hooks/useVersionConflict';
import { useCreateServiceMutation, useUpdateServiceMutation } from '../../../redux/api/generated/endpoints';
import { getErrorMessage } from '../../../utils/errorMessages';
import { getNewServiceValues, SERVICE_ERROR_MESSAGES, serviceSchema, toFormValues } from '../serviceForm';
import { ColorField } from './ColorField';
import { RetireButton } from './RetireButton';
import { VisibilityField } from './VisibilityField';

const isNameTaken = (error) => error.code === 'service_name_taken';

/** Edits `service`, or adds one to `services` if it is undefined. `refetch` reloads `service`. */
export function ServiceForm({ title, service, services, refetch }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [createService, creation] = useCreateServiceMutation();
  const [updateService, update] = useUpdateServiceMutation();
  const saving = service ? update : creation;
  const form = useForm({
    resolver: zodResolver(serviceSchema),
    defaultValues: service ? toFormValues(service) : getNewServiceValues(services),
  });
  const { control } = form;
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const conflictBanner = useVersionConflict({
    form,
    record: service,
    toValues: toFormValues,
    refetch,
    error: update.error,
    clearError: update.reset,
  });
  const bannerMessage =
    saving.error && !isNameTaken(saving.error) && getErrorMessage(saving.error, SERVICE_ERROR_MESSAGES);

  async function saveService(values) {
    const { error } = await (service
      ? updateService({ serviceId: service.id, serviceUpdate: values })
      : createService({ serviceCreate: values }));
    if (error) {
      if (isNameTaken(error)) {
        form.setError('name', { message: getErrorMessage(error, SERVICE_ERROR_MESSAGES) });
      }
      return;
    }
    showToast({ message: 'Service saved' });
    allowLeaving();
    navigation.goBack();
  }

  // The keyboard would cover the error of the last field.
  const submitForm = form.handleSubmit(saveService, (errors) => errors.isPublic && Keyboard.dismiss());

  return (
    <>
      <ScreenHeader
        title={title}
        action={{ label: 'Save', 'aria-label': 'Save service', isBusy: saving.isLoading, onPress: submitForm }}
        offlineMessage="You're offline. Reconnect to save."
      />
      <Banner isFullWidth message={bannerMessage} {...conflictBanner} />
      <ScrollContent>
        <ControlledTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Reformer Pilates"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('durationMin')}
        />
        <ControlledTextField
          control={control}
          name="durationMin"
          label="Duration in minutes"
          hint="A new session starts with the length of its longest service."
          inputMode="numeric"
          enterKeyHint="done"
        />
        <ColorField control={control} name="colour" label="Colour" />
        <VisibilityField control={control} name="isPublic" />
        {service && <RetireButton service={service} />}
      </ScrollContent>
    </>
  );
}
