import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline';
import { cancelEntry } from '../../outbox/outboxActions';
import { useDeleteEntry } from '../../outbox/useDeleteEntry';
import { entryRetried } from '../../redux/slices/outbox';
import { getErrorMessage } from '../../utils/errorMessages';
import { FILE_ERROR_MESSAGES } from '../media/fileChecks';
import { MessageCaption } from './MessageCaption';

const COMMON_REASONS = {
  ...FILE_ERROR_MESSAGES,
  timeout: "Foyer didn't respond",
  unavailable: "Foyer didn't respond",
  unreachable: "Couldn't reach Foyer",
};

/** The state of an outbox entry. `reasonsByCode` holds the wording of its destination's refusals. */
export function OutboxCaption({ entry, reasonsByCode }) {
  const dispatch = useDispatch();
  const deleteEntry = useDeleteEntry();
  const isOnline = useIsOnline();

  if (entry.error) {
    return (
      <MessageCaption
        isOutbound
        color="danger"
        parts={['Not sent', getErrorMessage(entry.error, { ...COMMON_REASONS, ...reasonsByCode })]}
        status={{ icon: CircleAlert }}
        actions={[
          { label: 'Retry', onPress: () => dispatch(entryRetried({ id: entry.id })) },
          { label: 'Delete', onPress: () => deleteEntry(entry) },
        ]}
      />
    );
  }
  if (isOnline && entry.attachmentIds.length < entry.files.length) {
    return (
      <MessageCaption
        isOutbound
        parts={[`Uploading ${entry.attachmentIds.length + 1} of ${entry.files.length}`, `${entry.uploadPercent}%`]}
        actions={[{ label: 'Cancel', onPress: () => dispatch(cancelEntry(entry)) }]}
      />
    );
  }
  return <MessageCaption isOutbound parts={['Queued']} status={{ icon: Clock }} />;
}
