import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DoorMark } from '../../../components/DoorMark';
import { WorkspaceFields, workspaceSchema } from '../../../components/WorkspaceFields';
import { useDeviceDispatch } from '../../../redux/DeviceStoreProvider';
import { useCreateWorkspaceMutation } from '../../../redux/api/generated/endpoints';
import { workspaceSelected } from '../../../redux/slices/auth';
import { getErrorMessage } from '../../../utils/errorMessages';
import { findTimeZone } from '../../../utils/regions';
import { AuthHeading } from './AuthHeading';

function getDeviceDefaults() {
  const zone = findTimeZone(getCalendars()[0].timeZone);
  return { name: '', timeZone: zone?.name ?? '', country: zone?.countryCode ?? '' };
}

export function CreateWorkspaceForm() {
  const dispatch = useDeviceDispatch();
  const [createWorkspace, { error, isLoading }] = useCreateWorkspaceMutation();
  const form = useForm({ resolver: zodResolver(workspaceSchema), defaultValues: getDeviceDefaults() });

  const submitForm = form.handleSubmit(async (workspaceCreate) => {
    const { data } = await createWorkspace({ workspaceCreate });
    if (data) {
      dispatch(workspaceSelected(data.id));
    }
  });

  return (
    <>
      <AuthHeading
        icon={DoorMark}
        title="Create workspace"
        message="One place for your team's messages, customers and schedule."
      />
      <WorkspaceFields form={form} />
      <Banner message={error && getErrorMessage(error)} />
      <Button label="Create workspace" isBusy={isLoading} onPress={submitForm} />
    </>
  );
}
