import { zodResolver } from '@hookform/resolvers/zod';
import Hash from 'lucide-react-native/icons/hash';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { ControlledTextField } from '../../../components/TextField';
import { limits } from '../../../redux/api/generated/limits';
import { useCreateTeamChannelMutation, useUpdateTeamChannelMutation } from '../../../redux/api/teamChannelsApi';
import { getErrorMessage } from '../../../utils/errorMessages';
import { createTextSchema } from '../../../utils/validation';

const formSchema = z.object({ name: createTextSchema(limits.TeamChannelCreate.name, 'Enter a name') });
const NAME_ERRORS = {
  channel_name_taken: 'Another channel has this name. It may be archived.',
  validation_failed: 'Use at least one letter or number',
};
const FORM_ERRORS = { channel_limit_reached: 'Your workspace has as many channels as it can hold. Rename an old one.' };

function ChannelNameForm({ channel, onSaved }) {
  const [createChannel] = useCreateTeamChannelMutation();
  const [updateChannel] = useUpdateTeamChannelMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: channel?.name ?? '' },
  });

  const submitForm = handleSubmit(async (values) => {
    const { data, error } = await (channel
      ? updateChannel({ channelId: channel.id, teamChannelUpdate: values })
      : createChannel({ teamChannelCreate: values }));
    if (data) {
      onSaved(data);
    } else if (NAME_ERRORS[error.code]) {
      setError('name', { message: NAME_ERRORS[error.code] });
    } else {
      setError('root', { message: getErrorMessage(error, FORM_ERRORS) });
    }
  });

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label="Channel name"
        icon={Hash}
        placeholder="front-desk"
        hint="Everyone on your team can read and post in it."
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Banner message={formState.errors.root?.message} />
      <Button label={channel ? 'Save' : 'Create channel'} isBusy={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}

/** Renames `channel`, or creates one without it. `onSaved` receives the saved channel. */
export function ChannelNameSheet({ isVisible, onClose, channel, onSaved }) {
  function handleSaved(savedChannel) {
    onClose();
    onSaved?.(savedChannel);
  }
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={channel ? 'Rename channel' : 'New channel'}>
      <ChannelNameForm channel={channel} onSaved={handleSaved} />
    </Sheet>
  );
}
