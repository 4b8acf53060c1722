import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useToast } from '../../../components/Toast';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useDeleteWorkspaceMutation } from '../../../redux/api/generated/endpoints';
import { getErrorMessage } from '../../../utils/errorMessages';

export function DeleteWorkspaceSheet({ isVisible, onClose }) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Delete workspace?">
      <DeletionForm />
    </Sheet>
  );
}

function DeletionForm() {
  const { name } = useWorkspace();
  const showToast = useToast();
  const [deleteWorkspace, { error, isLoading }] = useDeleteWorkspaceMutation();
  const [confirmationName, setConfirmationName] = useState('');
  const isNameMismatch = error?.code === 'validation_failed';

  // The refetch that follows finds the access gone, and opens the workspace chooser.
  async function submitDeletion() {
    if (!(await deleteWorkspace({ workspaceDeletion: { confirmationName } })).error) {
      showToast({ message: `${name} was deleted` });
    }
  }

  return (
    <>
      <Text color="textSecondary">
        Everyone loses access now and your channels disconnect. All messages, customers, sessions and files are erased
        within 30 days. This can&apos;t be undone.
      </Text>
      <TextField
        label={`Type “${name}” to confirm`}
        value={confirmationName}
        onChangeText={setConfirmationName}
        error={isNameMismatch ? "That isn't the name of this workspace" : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Banner message={error && !isNameMismatch && getErrorMessage(error)} />
      <Button
        variant="danger"
        label="Delete for everyone"
        disabled={!confirmationName.trim()}
        isBusy={isLoading}
        onPress={submitDeletion}
      />
    </>
  );
}
