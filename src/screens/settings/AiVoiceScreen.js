import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { ControlledTextField } from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useVersionConflict } from '../../hooks/useVersionConflict';
import { useGetAiVoiceQuery, useUpdateAiVoiceMutation } from '../../redux/api/generated/endpoints';
import { limits } from '../../redux/api/generated/limits';
import { getErrorMessage } from '../../utils/errorMessages';

const MAX_LENGTH = limits.AiVoiceUpdate.tone.maxLength;
const MAX_LENGTH_TEXT = MAX_LENGTH.toLocaleString('en');
const NOT_CONFIGURED_MESSAGE = "AI drafts aren't set up yet. Ask whoever runs your Foyer server to turn them on.";

const countCharacters = ({ tone, samplePhrases }) => tone.trim().length + samplePhrases.trim().length;

const toFormValues = ({ tone, samplePhrases, version }) => ({ tone, samplePhrases, version });

const voiceSchema = z
  .object({ tone: z.string().trim(), samplePhrases: z.string().trim(), version: z.number().optional() })
  .refine((voice) => countCharacters(voice) <= MAX_LENGTH, {
    path: ['samplePhrases'],
    error: `Keep the tone and phrases to ${MAX_LENGTH_TEXT} characters together`,
  });

const skeleton = (
  <ScrollContent>
    {[48, 132, 132].map((height, index) => (
      <Skeleton key={index}>
        <SkeletonBlock height={height} radius={16} />
      </Skeleton>
    ))}
  </ScrollContent>
);

export function AiVoiceScreen() {
  const query = useGetAiVoiceQuery();
  return (
    <Screen>
      {query.currentData ? (
        <AiVoiceForm voice={query.currentData} refetch={query.refetch} />
      ) : (
        <>
          <ScreenHeader title="AI voice" />
          <QueryContent query={query} subject="your AI voice" skeleton={skeleton} />
        </>
      )}
    </Screen>
  );
}

function AiVoiceForm({ voice, refetch }) {
  const showToast = useToast();
  const [updateAiVoice, { error, isLoading, reset: clearError }] = useUpdateAiVoiceMutation();
  const form = useForm({ resolver: zodResolver(voiceSchema), defaultValues: toFormValues(voice) });
  const { control } = form;
  const characterCount = countCharacters(useWatch({ control }));
  const conflictBanner = useVersionConflict({
    form,
    record: voice,
    toValues: toFormValues,
    refetch,
    error,
    clearError,
  });
  useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (aiVoiceUpdate) => {
    const { data } = await updateAiVoice({ aiVoiceUpdate });
    if (data) {
      form.reset(toFormValues(data));
      showToast({ message: 'AI voice saved' });
    }
  });

  return (
    <>
      <ScreenHeader
        title="AI voice"
        action={{ label: 'Save', disabled: !form.formState.isDirty, isBusy: isLoading, onPress: submitForm }}
        offlineMessage="You're offline. Reconnect to save."
      />
      <Banner isFullWidth message={error && getErrorMessage(error)} {...conflictBanner} />
      <ScrollContent>
        <Text color="textSecondary">
          Tell “Draft with AI” how your business talks. Your team reads and edits every draft before it is sent.
        </Text>
        {!voice.isDraftConfigured && <Banner tone="warning" icon={Info} message={NOT_CONFIGURED_MESSAGE} />}
        <ControlledTextField
          control={control}
          name="tone"
          label="Tone"
          placeholder="Warm and brief. Use the customer's first name."
          multiline
        />
        <ControlledTextField
          control={control}
          name="samplePhrases"
          label="Sample phrases"
          placeholder="Lovely to hear from you!"
          hint="Things you would really say, one on each line."
          multiline
        />
        <Text variant="footnote" color={characterCount > MAX_LENGTH ? 'danger' : 'textSecondary'}>
          {`${characterCount.toLocaleString('en')} of ${MAX_LENGTH_TEXT} characters used`}
        </Text>
      </ScrollContent>
    </>
  );
}
