import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { getErrorMessage } from '../utils/errorMessages';
import { EmptyState } from './EmptyState';

/** Replaces content that failed to load. `subject` names it: "this customer". */
export function ErrorState({ error, onRetry, subject = 'this' }) {
  const hasMalformedId = Object.keys(error.fieldErrors ?? {}).some((field) => field.endsWith('_id'));
  if (error.code === 'not_found' || hasMalformedId) {
    return (
      <EmptyState icon={SearchX} tone="neutral" title={`Can't find ${subject}`} message="It may have been deleted." />
    );
  }
  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudAlert}
      tone={isOffline ? 'warning' : 'danger'}
      title={`Couldn't load ${subject}`}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', variant: 'secondary', onPress: () => onRetry() }}
    />
  );
}
