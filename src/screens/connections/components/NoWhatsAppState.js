import Plug from 'lucide-react-native/icons/plug';
import { EmptyState } from '../../../components/EmptyState';

/** Without `onConnect`, it tells the member to ask an admin. */
export function NoWhatsAppState({ onConnect }) {
  return (
    <EmptyState
      icon={Plug}
      title="WhatsApp isn't connected"
      message={`These messages are sent from your business's WhatsApp number.${onConnect ? '' : ' Ask an admin to connect it.'}`}
      action={onConnect && { label: 'Connect a channel', onPress: onConnect }}
    />
  );
}
