import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { MemberNameField, memberNameSchema } from '../../components/MemberNameField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useResultToast } from '../../hooks/useResultToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useCurrentMember, useMember, useWorkspace } from '../../hooks/useWorkspace';
import { useGetPasswordStatusQuery, useLeaveWorkspaceMutation } from '../../redux/api/generated/endpoints';
import { useUpdateCurrentMemberMutation } from '../../redux/api/profileApi';
import { hues } from '../../theme/tokens';

export function AccountScreen({ navigation }) {
  const member = useCurrentMember();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const showResult = useResultToast();
  const email = useMember(member.id)?.email;
  const hasNoPassword = useGetPasswordStatusQuery().data?.hasPassword === false;
  const [updateCurrentMember, { isLoading: isSaving }] = useUpdateCurrentMemberMutation();
  const [leaveWorkspace, { isLoading: isLeaving }] = useLeaveWorkspaceMutation();
  const form = useForm({ resolver: zodResolver(memberNameSchema), defaultValues: { name: member.name } });
  const { isDirty } = form.formState;
  useUnsavedChangesGuard(isDirty);

  const saveName = form.handleSubmit(async (currentMemberUpdate) => {
    if (await showResult(updateCurrentMember({ currentMemberUpdate }), { successMessage: 'Name saved' })) {
      form.reset(currentMemberUpdate);
    }
  });

  async function confirmLeaving() {
    const isConfirmed = await confirm({
      title: `Leave ${workspace.name}?`,
      message:
        "You'll be taken off your conversations and upcoming sessions, and will need a new invitation to come back.",
      confirmLabel: 'Leave workspace',
      isDestructive: true,
    });
    if (isConfirmed) {
      showResult(leaveWorkspace());
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title="Your account"
        action={{ label: 'Save', disabled: !isDirty, isBusy: isSaving, onPress: saveName }}
      />
      <ScrollContent>
        <MemberNameField control={form.control} onSubmitEditing={saveName} />
        <Section title="Sign-in">
          <Card>
            <ListRow icon={Mail} title="Email" subtitle={email} />
            <ListRow
              icon={KeyRound}
              hue={hues.amber}
              title={hasNoPassword ? 'Set a password' : 'Change password'}
              onPress={() => navigation.navigate('Password')}
            />
          </Card>
        </Section>
        {member.role !== 'owner' && (
          <Button variant="danger" label="Leave workspace" isBusy={isLeaving} onPress={confirmLeaving} />
        )}
      </ScrollContent>
    </Screen>
  );
}
