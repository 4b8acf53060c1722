import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plug from 'lucide-react-native/icons/plug';
import Send from 'lucide-react-native/icons/send';
import Shapes from 'lucide-react-native/icons/shapes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Tag } from '../../../components/Tag';
import { useListConnectionsQuery } from '../../../redux/api/generated/endpoints';
import { hues } from '../../../theme/tokens';
import { needsAttention } from '../../connections/connectionProblems';

const SETTINGS = [
  { route: 'Connections', title: 'Channels', icon: Plug, hue: hues.cyan },
  { route: 'Services', title: 'Services', icon: Shapes, hue: hues.amber },
  { route: 'Team', title: 'Team', icon: UsersRound, hue: hues.blue },
  { route: 'Forms', title: 'Forms', icon: ClipboardList, hue: hues.pink },
  { route: 'AiVoice', title: 'AI voice', icon: Sparkles, hue: hues.violet },
  { route: 'CannedResponses', title: 'Saved replies', icon: MessageSquareText, hue: hues.teal },
  { route: 'CustomerNotices', title: 'Automatic messages', icon: Send, hue: hues.green },
  { route: 'WorkspaceSettings', title: 'Business details', icon: Store, hue: hues.coral },
];

export function SettingsSection() {
  const navigation = useNavigation();
  const problemCount = useListConnectionsQuery().data?.items.filter(needsAttention).length ?? 0;
  const attentionTag = problemCount > 0 && (
    <Tag tone="danger" label={`${problemCount} ${problemCount === 1 ? 'needs' : 'need'} attention`} />
  );
  return (
    <Section title="Settings">
      <Card>
        {SETTINGS.map(({ route, ...props }) => (
          <ListRow
            key={route}
            trailing={route === 'Connections' && attentionTag}
            onPress={() => navigation.navigate(route)}
            {...props}
          />
        ))}
      </Card>
    </Section>
  );
}
