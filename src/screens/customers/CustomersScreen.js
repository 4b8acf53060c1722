import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function CustomersScreen() {
  return (
    <Screen>
      <TabHeader title="Customers" />
    </Screen>
  );
}
