import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { PlatformIcon } from '../../../components/PlatformIcon';
import { Section } from '../../../components/Section';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { describePreview } from '../../../utils/messagePreviews';
import { PLATFORM_NAMES } from '../../../utils/platforms';
import { formatListTime } from '../../../utils/time';
import { StartConversationSheet } from '../../templates/StartConversationSheet';
import { SectionRows } from './SectionRows';

function getSenderLabel({ contactPhone, contactUsername, platform }, customer) {
  if (contactPhone) {
    return customer.displayPhones[customer.phones.indexOf(contactPhone)] ?? contactPhone;
  }
  return contactUsername ? `@${contactUsername}` : PLATFORM_NAMES[platform];
}

export function ConversationsSection({ customer, query }) {
  const navigation = useNavigation();
  const { timeZone } = useWorkspace();
  const currentTime = useCurrentTime();
  const [isStarting, setIsStarting] = useState(false);
  const startAction = { label: 'New', 'aria-label': 'New conversation', onPress: () => setIsStarting(true) };

  function renderRow(conversation) {
    const title = getSenderLabel(conversation, customer);
    const preview = conversation.lastMessage ? describePreview(conversation.lastMessage).text : 'No messages yet';
    const subtitle = `${formatListTime(conversation.lastMessageAt, timeZone, currentTime)} · ${preview}`;
    return (
      <ListRow
        key={conversation.id}
        aria-label={`${PLATFORM_NAMES[conversation.platform]} conversation, ${title}, ${subtitle}`}
        title={title}
        subtitle={subtitle}
        subtitleLineCount={1}
        leading={<PlatformIcon platform={conversation.platform} />}
        onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
      />
    );
  }

  return (
    <>
      <Section title="Conversations" action={startAction}>
        <SectionRows query={query} emptyMessage="No conversations yet." renderRow={renderRow} />
      </Section>
      <StartConversationSheet isVisible={isStarting} onClose={() => setIsStarting(false)} customer={customer} />
    </>
  );
}
