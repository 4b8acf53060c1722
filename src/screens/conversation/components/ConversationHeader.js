import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Touchable } from '../../../components/Touchable';
import { ChatHeader, ChatTitle } from '../../../components/chat/ChatHeader';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { PLATFORM_NAMES } from '../../../utils/platforms';
import { capitalize } from '../../../utils/text';
import { LinkCustomerSheet } from '../../customers/components/LinkCustomerSheet';
import { describeReplyWindow } from '../replyWindow';
import { AssigneePicker } from './AssigneePicker';
import { ConversationMenu } from './ConversationMenu';

/** On a narrower screen only the avatar's badge names the platform. */
const MIN_WIDTH_FOR_PLATFORM_NAME = 375;

export function ConversationHeader({ conversation, isDisconnected }) {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const [isLinkSheetVisible, setIsLinkSheetVisible] = useState(false);
  const { customerId, displayName, platform } = conversation;
  const { width, fontScale } = useWindowDimensions();
  const statusText = isDisconnected ? 'disconnected' : describeReplyWindow(conversation, currentTime);
  const subtitle =
    width / fontScale >= MIN_WIDTH_FOR_PLATFORM_NAME
      ? `${PLATFORM_NAMES[platform]} · ${statusText}`
      : capitalize(statusText);
  const showLinkSheet = () => setIsLinkSheetVisible(true);
  const openCustomer = () => navigation.navigate('Customer', { customerId });

  return (
    <>
      <ChatHeader>
        <Touchable
          accessibilityHint={customerId ? 'Opens the customer record' : 'Links this sender to a customer'}
          onPress={customerId ? openCustomer : showLinkSheet}
          style={styles.customer}
        >
          <Avatar name={displayName} platform={platform} />
          <ChatTitle title={displayName} subtitle={subtitle} />
        </Touchable>
        <AssigneePicker conversation={conversation} />
        <ConversationMenu conversation={conversation} onOpenCustomer={openCustomer} onLinkCustomer={showLinkSheet} />
      </ChatHeader>
      {!customerId && (
        <Banner
          isFullWidth
          tone="neutral"
          icon={UserRoundPlus}
          message="Not linked to a customer"
          action={{ label: 'Link or add', onPress: showLinkSheet }}
        />
      )}
      <LinkCustomerSheet
        isVisible={isLinkSheetVisible}
        onClose={() => setIsLinkSheetVisible(false)}
        conversation={conversation}
      />
    </>
  );
}

const styles = StyleSheet.create({
  customer: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: 4,
  },
});
