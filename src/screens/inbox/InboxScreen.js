import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function InboxScreen() {
  return (
    <Screen>
      <TabHeader title="Inbox" />
    </Screen>
  );
}
