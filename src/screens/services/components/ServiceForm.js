import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ControlledSwitchRow } from '../../../components/ControlledSwitchRow';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { ControlledTextField } from '../../../components/TextField';
import { useToast } from '../../../components/Toast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useCreateServiceMutation, useUpdateServiceMutation } from '../../../redux/api/generated/endpoints';
import { getErrorMessage } from '../../../utils/errorMessages';
import { getServiceFormValues, SERVICE_ERROR_MESSAGES, serviceSchema } from '../serviceForm';
import { ColorField } from './ColorField';
import { RetireButton } from './RetireButton';

/** Edits `service`, or adds one to `services` if it is undefined. */
export function ServiceForm({ title, service, services }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [createService] = useCreateServiceMutation();
  const [updateService] = useUpdateServiceMutation();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(serviceSchema),
    defaultValues: getServiceFormValues(service, services),
  });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(async (values) => {
    const { error } = await (service
      ? updateService({ serviceId: service.id, serviceUpdate: values })
      : createService({ serviceCreate: values }));
    if (error) {
      const fieldName = error.code === 'service_name_taken' ? 'name' : 'root';
      setError(fieldName, { message: getErrorMessage(error, SERVICE_ERROR_MESSAGES) });
      return;
    }
    showToast({ message: 'Service saved' });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <>
      <ScreenHeader
        title={title}
        action={{ label: 'Save', 'aria-label': 'Save service', isBusy: formState.isSubmitting, onPress: submitForm }}
        offlineMessage="You're offline. Reconnect to save."
      />
      <Banner isFullWidth message={formState.errors.root?.message} />
      <ScrollContent>
        <ControlledTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Reformer Pilates"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('durationMin')}
        />
        <ControlledTextField
          control={control}
          name="durationMin"
          label="Duration in minutes"
          hint="A new session starts with the length of its longest service."
          inputMode="numeric"
          returnKeyType="done"
        />
        <ColorField control={control} name="colour" label="Colour" />
        <Card>
          <ControlledSwitchRow
            control={control}
            name="isPublic"
            icon={Globe}
            title="Public"
            subtitle="Offer it in forms, open slots and AI drafts"
          />
        </Card>
        {service && <RetireButton service={service} />}
      </ScrollContent>
    </>
  );
}
