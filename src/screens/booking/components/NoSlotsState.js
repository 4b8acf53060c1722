import Clock from 'lucide-react-native/icons/clock';
import { EmptyState } from '../../../components/EmptyState';
import { useIsAdmin } from '../../../hooks/useWorkspace';

export function NoSlotsState({ hasPublicService, serviceId, onOpenServices }) {
  const isAdmin = useIsAdmin();
  if (!hasPublicService) {
    return (
      <EmptyState
        icon={Clock}
        title="No open slots"
        message={`Only public services are offered here. ${isAdmin ? 'Make a service public.' : 'Ask an admin to make one public.'}`}
        action={isAdmin && { label: 'Open services', onPress: onOpenServices }}
      />
    );
  }
  const message = serviceId
    ? 'No session has places and nobody is free on these days. Try other days.'
    : "No session has places on these days. Choose a service to see your team's free times.";
  return <EmptyState icon={Clock} title="No open slots" message={message} />;
}
