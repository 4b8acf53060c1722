import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PlatformIcon } from '../../components/PlatformIcon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { createStyles } from '../../theme/ThemeProvider';
import { PLATFORM_NAMES } from '../../utils/platforms';
import { MetaLoginPanel } from './components/MetaLoginPanel';
import { TokenForm } from './components/TokenForm';

/** Route parameters: `platform`, and when reconnecting `externalAccountId` and `businessAccountId`. */
export function ConnectChannelScreen({ navigation, route }) {
  const styles = useStyles();
  const showToast = useToast();
  const [usesToken, setUsesToken] = useState(false);
  const { platform, externalAccountId } = route.params;
  const platformName = PLATFORM_NAMES[platform];
  const Method = usesToken ? TokenForm : MetaLoginPanel;

  function handleConnected() {
    showToast({ message: `${platformName} connected` });
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader offlineMessage="You're offline. Connecting a channel needs the internet." />
      <ScrollContent>
        <View style={styles.heading}>
          <PlatformIcon platform={platform} size={64} />
          <Text role="heading" variant="title" isCentered>
            {externalAccountId ? 'Reconnect' : 'Connect'} {platformName}
          </Text>
          <Text color="textSecondary" isCentered>
            {usesToken
              ? "The token must be made for your Foyer server's Meta app. It's stored encrypted and never shown again."
              : "You sign in on Meta's own page, so Foyer never sees your password."}
          </Text>
        </View>
        <Method {...route.params} onConnected={handleConnected} />
        <Button
          variant="link"
          label={usesToken ? 'Sign in with Meta instead' : 'Advanced: use an access token'}
          onPress={() => setUsesToken(!usesToken)}
        />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
}));
