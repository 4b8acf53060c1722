import Archive from 'lucide-react-native/icons/archive';
import Hash from 'lucide-react-native/icons/hash';
import { IconTile } from '../../../components/IconTile';
import { selectHue } from '../../../theme/themes';

export function ChannelIcon({ channel, size }) {
  return <IconTile icon={channel.archived ? Archive : Hash} hue={selectHue(channel.name)} size={size} />;
}
