import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ChannelsScreen() {
  return (
    <Screen>
      <TabHeader title="Channels" />
    </Screen>
  );
}
