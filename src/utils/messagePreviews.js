import Ban from 'lucide-react-native/icons/ban';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ContactRound from 'lucide-react-native/icons/contact-round';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Sticker from 'lucide-react-native/icons/sticker';
import Video from 'lucide-react-native/icons/video';
import { formatPlaybackTime } from './files';

/** By attachment kind or message kind. */
const CONTENT_TYPES = {
  audio: { icon: Mic, label: 'Voice message' },
  contactCard: { icon: ContactRound, label: 'Contact card' },
  document: { icon: FileText, label: 'File' },
  image: { icon: Image, label: 'Photo' },
  location: { icon: MapPin, label: 'Location' },
  sticker: { icon: Sticker, label: 'Sticker' },
  storyMention: { icon: CircleDashed, label: 'Mentioned you in a story' },
  storyReply: { icon: CircleDashed, label: 'Replied to your story' },
  unsupported: { icon: CircleQuestionMark, label: 'Unsupported message' },
  video: { icon: Video, label: 'Video' },
};

/** Returns the `{ text, icon? }` that stands for a MessagePreview in one line. */
export function describePreview({ kind, body, attachmentKind, attachmentName, attachmentDurationMs, isDeleted }) {
  if (isDeleted) {
    return { icon: Ban, text: 'Message deleted' };
  }
  const { icon, label = 'Message' } = CONTENT_TYPES[attachmentKind ?? kind] ?? {};
  const fileName = attachmentKind === 'document' && attachmentName;
  const timedLabel = attachmentDurationMs ? `${label} · ${formatPlaybackTime(attachmentDurationMs)}` : label;
  return { icon, text: body || fileName || timedLabel };
}
