import { zodResolver } from '@hookform/resolvers/zod';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { useConfirm } from '../../components/Dialog';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ControlledTextField } from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useVersionConflict } from '../../hooks/useVersionConflict';
import {
  useCreateCannedResponseMutation,
  useDeleteCannedResponseMutation,
  useListCannedResponsesQuery,
  useUpdateCannedResponseMutation,
} from '../../redux/api/generated/endpoints';
import { limits } from '../../redux/api/generated/limits';
import { fillCannedResponse, NAME_PLACEHOLDER } from '../../utils/cannedResponses';
import { getErrorMessage } from '../../utils/errorMessages';
import { createTextSchema } from '../../utils/validation';

const PREVIEW_NAME = 'Maya';
const ERROR_MESSAGES = { canned_response_limit_reached: "There's no room for more saved replies. Delete one first." };

const responseSchema = z.object({
  title: createTextSchema(limits.CannedResponseWrite.title, 'Enter a title'),
  body: createTextSchema(limits.CannedResponseWrite.body, 'Enter the reply'),
  version: z.number().optional(),
});

const toFormValues = ({ title = '', body = '', version } = {}) => ({ title, body, version });

/** Edits `route.params.response`, or creates a saved reply without it. */
export function CannedResponseEditorScreen({ navigation, route }) {
  const openedResponse = route.params?.response;
  const responseId = openedResponse?.id;
  // A reply that a colleague deletes stays in the editor, so that its text can be copied.
  const findResponse = (page) => page?.items.find(({ id }) => id === responseId) ?? openedResponse;
  const query = useListCannedResponsesQuery(undefined, { skip: !responseId });
  const response = findResponse(query.currentData);
  const confirm = useConfirm();
  const showToast = useToast();
  const [createResponse, creation] = useCreateCannedResponseMutation();
  const [updateResponse, update] = useUpdateCannedResponseMutation();
  const [deleteResponse, deletion] = useDeleteCannedResponseMutation();
  const form = useForm({ resolver: zodResolver(responseSchema), defaultValues: toFormValues(response) });
  const typedBody = useWatch({ control: form.control, name: 'body' });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const saving = responseId ? update : creation;
  const error = saving.error ?? deletion.error;
  const conflictBanner = useVersionConflict({
    form,
    record: response,
    toValues: toFormValues,
    refetch: () => query.refetch().then((result) => ({ ...result, data: findResponse(result.data) })),
    error,
    clearError: update.reset,
  });

  async function leaveAfterRequest(request, message) {
    if (!(await request).error) {
      allowLeaving();
      showToast({ message });
      navigation.goBack();
    }
  }

  const submitForm = form.handleSubmit((values) => {
    const request = responseId
      ? updateResponse({ responseId, cannedResponseUpdate: values })
      : createResponse({ cannedResponseWrite: values });
    return leaveAfterRequest(request, 'Reply saved');
  });

  async function confirmDeletion() {
    const message = `“${response.title}” will be deleted for the whole team.`;
    if (await confirm({ title: 'Delete this reply?', message, confirmLabel: 'Delete', isDestructive: true })) {
      await leaveAfterRequest(deleteResponse({ responseId }), 'Reply deleted');
    }
  }

  function appendNamePlaceholder() {
    form.setValue('body', `${typedBody.trimEnd()} ${NAME_PLACEHOLDER}`.trimStart(), { shouldDirty: true });
  }

  return (
    <Screen>
      <ScreenHeader
        title={responseId ? 'Edit saved reply' : 'New saved reply'}
        action={{ label: 'Save', isBusy: saving.isLoading, onPress: submitForm }}
        offlineMessage="You're offline. Reconnect to save."
      />
      <Banner isFullWidth message={error && getErrorMessage(error, ERROR_MESSAGES)} {...conflictBanner} />
      <ScrollContent>
        <ControlledTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="Directions"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <ControlledTextField
          control={form.control}
          name="body"
          label="Reply"
          hint={`${NAME_PLACEHOLDER} becomes the customer's first name.`}
          multiline
        />
        <ChipGroup>
          <Chip label="Add customer's name" icon={UserRoundPlus} isHighlighted onPress={appendNamePlaceholder} />
        </ChipGroup>
        {typedBody.includes(NAME_PLACEHOLDER) && (
          <Section title="Preview">
            <Card isPadded>
              <Text>{fillCannedResponse(typedBody, PREVIEW_NAME)}</Text>
            </Card>
          </Section>
        )}
        {responseId ? (
          <Button label="Delete reply" variant="danger" isBusy={deletion.isLoading} onPress={confirmDeletion} />
        ) : null}
      </ScrollContent>
    </Screen>
  );
}
