import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useToast } from '../../components/Toast';
import { WorkspaceFields, workspaceSchema } from '../../components/WorkspaceFields';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useVersionConflict } from '../../hooks/useVersionConflict';
import { useCurrentMember, useWorkspace } from '../../hooks/useWorkspace';
import { useGetCurrentWorkspaceQuery, useUpdateWorkspaceMutation } from '../../redux/api/generated/endpoints';
import { getErrorMessage } from '../../utils/errorMessages';
import { DeleteWorkspaceSheet } from './components/DeleteWorkspaceSheet';

const detailsSchema = workspaceSchema.extend({ version: z.number().optional() });

const toFormValues = ({ name, timeZone, country, version }) => ({ name, timeZone, country, version });

export function WorkspaceSettingsScreen({ navigation }) {
  const workspace = useWorkspace();
  const { refetch } = useGetCurrentWorkspaceQuery();
  const isOwner = useCurrentMember().role === 'owner';
  const showToast = useToast();
  const [updateWorkspace, { error, isLoading, reset: clearError }] = useUpdateWorkspaceMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useForm({ resolver: zodResolver(detailsSchema), defaultValues: toFormValues(workspace) });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);
  const conflictBanner = useVersionConflict({
    form,
    record: workspace,
    toValues: toFormValues,
    refetch,
    error,
    clearError,
  });

  const saveWorkspace = form.handleSubmit(async (workspaceUpdate) => {
    if ((await updateWorkspace({ workspaceUpdate })).data) {
      showToast({ message: 'Business details saved' });
      allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <Screen>
      <ScreenHeader
        title="Business details"
        action={{ label: 'Save', disabled: !isDirty, isBusy: isLoading, onPress: saveWorkspace }}
        offlineMessage="You're offline. Reconnect to save."
      />
      <Banner isFullWidth message={error && getErrorMessage(error)} {...conflictBanner} />
      <ScrollContent>
        <WorkspaceFields form={form} />
        {dirtyFields.timeZone && (
          <Banner
            tone="warning"
            icon={Clock}
            message="Sessions already on the schedule don't move, so they'll show a different time of day. Roster hours stay as written."
          />
        )}
        {isOwner && (
          <Section
            title="Close this workspace"
            footer="To hand it to someone else instead, make them the owner under Team."
          >
            <Button variant="danger" label="Delete workspace" onPress={() => setIsDeleting(true)} />
          </Section>
        )}
      </ScrollContent>
      <DeleteWorkspaceSheet isVisible={isDeleting} onClose={() => setIsDeleting(false)} />
    </Screen>
  );
}
