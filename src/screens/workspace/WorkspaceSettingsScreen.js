import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { WorkspaceFields, workspaceSchema } from '../../components/WorkspaceFields';
import { useResultToast } from '../../hooks/useResultToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useCurrentMember, useWorkspace } from '../../hooks/useWorkspace';
import { useUpdateWorkspaceMutation } from '../../redux/api/generated/endpoints';
import { DeleteWorkspaceSheet } from './components/DeleteWorkspaceSheet';

export function WorkspaceSettingsScreen({ navigation }) {
  const { name, timeZone, country } = useWorkspace();
  const isOwner = useCurrentMember().role === 'owner';
  const showResult = useResultToast();
  const [updateWorkspace, { isLoading }] = useUpdateWorkspaceMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useForm({ resolver: zodResolver(workspaceSchema), defaultValues: { name, timeZone, country } });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  const saveWorkspace = form.handleSubmit(async (workspaceCreate) => {
    if (await showResult(updateWorkspace({ workspaceCreate }), { successMessage: 'Business details saved' })) {
      allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <Screen>
      <ScreenHeader
        title="Business details"
        action={{ label: 'Save', disabled: !isDirty, isBusy: isLoading, onPress: saveWorkspace }}
      />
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
