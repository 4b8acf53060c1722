import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useIsAdmin } from '../../../hooks/useWorkspace';
import { hues, radii, spacing } from '../../../theme/tokens';
import { PLATFORM_NAMES } from '../../../utils/platforms';
import { getFirstName } from '../../../utils/text';

const PLATFORM_INBOXES = {
  instagram: { name: 'Instagram', url: 'https://www.instagram.com/direct/inbox/' },
  messenger: { name: 'Business Suite', url: 'https://business.facebook.com/latest/inbox' },
};

function useNotice({ block, conversation, onChooseTemplate }) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const isAdmin = useIsAdmin();
  const { platform, customerName, lastInboundAt, humanAgentWindowEndsAt } = conversation;
  const platformName = PLATFORM_NAMES[platform];
  const name = customerName ? getFirstName(customerName) : 'the customer';

  if (block === 'connection') {
    return {
      icon: Unplug,
      title: `${platformName} is disconnected`,
      message: `Replies can't be sent until ${isAdmin ? 'you reconnect' : 'an admin reconnects'} it.`,
      action: isAdmin ? { label: 'Reconnect', onPress: () => navigation.navigate('Connections') } : null,
    };
  }
  const title = lastInboundAt
    ? `It's been over ${humanAgentWindowEndsAt ? '7 days' : '24 hours'}`
    : 'No message from them yet';
  const condition = `until ${name} writes${lastInboundAt ? ' again' : ''}`;
  if (platform === 'whatsapp') {
    const action = { label: 'Choose a template', onPress: onChooseTemplate };
    return { icon: Timer, title, message: `WhatsApp only allows an approved template ${condition}.`, action };
  }
  const inbox = PLATFORM_INBOXES[platform];
  const action = { label: `Open ${inbox.name}`, onPress: () => openUrl(inbox.url) };
  return { icon: Timer, title, message: `${platformName} only allows replies from its own app ${condition}.`, action };
}

/** Replaces the composer while no free-form reply can be sent. `block` is the result of useReplyBlock. */
export function BlockedReplyNotice({ onAddNote, ...props }) {
  const { icon, title, message, action } = useNotice(props);
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} hue={hues.amber} />
        <View style={styles.text}>
          <Text weight={700}>{title}</Text>
          <Text variant="footnote" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {action ? (
        <View style={styles.row}>
          <Button {...action} style={styles.action} />
          <IconButton
            icon={NotebookPen}
            label="Add team note"
            variant="outlined"
            color="warning"
            size={19}
            onPress={onAddNote}
            style={styles.noteButton}
          />
        </View>
      ) : (
        <Button variant="secondary" icon={NotebookPen} label="Add team note" onPress={onAddNote} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginVertical: spacing.md, padding: 14 },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  action: { flex: 1, minHeight: 48 },
  noteButton: { borderRadius: radii.card, height: 48, width: 48 },
});
