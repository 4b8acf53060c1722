import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { createStyles, useTheme } from '../../../theme/ThemeProvider';
import { BookSheet } from '../../booking/BookSheet';
import { StartConversationSheet } from '../../templates/StartConversationSheet';

/** Message opens the latest conversation, or starts one on WhatsApp. */
export function CustomerActions({ customer, conversationsQuery }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const [openSheetName, setOpenSheetName] = useState(null);
  const getSheetProps = (name) => ({ isVisible: openSheetName === name, onClose: () => setOpenSheetName(null) });
  const callActions = customer.phones.map((phone, index) => ({
    label: customer.displayPhones[index],
    icon: Phone,
    onPress: () => openUrl(`tel:${phone}`),
  }));

  function messageCustomer() {
    const [conversation] = conversationsQuery.currentData.items;
    if (conversation) {
      navigation.navigate('Conversation', { conversationId: conversation.id });
    } else {
      setOpenSheetName('message');
    }
  }

  return (
    <>
      <View style={styles.actions}>
        <ActionTile
          icon={MessageCircle}
          label="Message"
          disabled={!conversationsQuery.currentData}
          onPress={messageCustomer}
        />
        <ActionTile icon={CalendarPlus} label="Book" onPress={() => setOpenSheetName('book')} />
        <ActionTile
          icon={Phone}
          label="Call"
          disabled={callActions.length === 0}
          onPress={callActions.length === 1 ? callActions[0].onPress : () => setOpenSheetName('call')}
        />
      </View>
      <StartConversationSheet {...getSheetProps('message')} customer={customer} />
      <BookSheet {...getSheetProps('book')} customerId={customer.id} />
      <ActionSheet {...getSheetProps('call')} title={`Call ${customer.name}`} actions={callActions} />
    </>
  );
}

function ActionTile({ icon: Icon, label, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={styles.tile} {...props}>
      <Icon size={20} color={colors.accentText} />
      <Text variant="label" color="accentText" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  actions: { flexDirection: 'row', gap: 10 },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    flex: 1,
    gap: spacing.xs,
    paddingVertical: 10,
  },
}));
