import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { BackButton } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { createStyles } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { PLATFORM_NAMES } from '../../../utils/platforms';
import { LinkCustomerSheet } from '../../customers/components/LinkCustomerSheet';
import { describeReplyWindow } from '../replyWindow';
import { AssigneePicker } from './AssigneePicker';
import { ConversationMenu } from './ConversationMenu';

/** On a narrower screen only the avatar's badge names the platform. */
const MIN_WIDTH_FOR_PLATFORM_NAME = 375;

export function ConversationHeader({ conversation }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const [isLinkSheetVisible, setIsLinkSheetVisible] = useState(false);
  const { customerId, displayName, platform } = conversation;
  const { width, fontScale } = useWindowDimensions();
  const platformPrefix = width / fontScale >= MIN_WIDTH_FOR_PLATFORM_NAME ? `${PLATFORM_NAMES[platform]} · ` : '';
  const showLinkSheet = () => setIsLinkSheetVisible(true);
  const openCustomer = () => navigation.navigate('Customer', { customerId });

  return (
    <>
      <View style={styles.header}>
        <BackButton />
        <Touchable
          accessibilityHint={customerId ? 'Opens the customer record' : 'Links this sender to a customer'}
          onPress={customerId ? openCustomer : showLinkSheet}
          style={styles.customer}
        >
          <Avatar name={displayName} platform={platform} />
          <View style={styles.text}>
            <Text role="heading" variant="headline" weight={700} numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {displayName}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {platformPrefix + describeReplyWindow(conversation, currentTime)}
            </Text>
          </View>
        </Touchable>
        <AssigneePicker conversation={conversation} />
        <ConversationMenu conversation={conversation} onOpenCustomer={openCustomer} onLinkCustomer={showLinkSheet} />
      </View>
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

const useStyles = createStyles(({ colors }) => ({
  header: {
    alignItems: 'center',
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    minHeight: 60,
  },
  customer: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: 4,
  },
  text: { flex: 1 },
}));
