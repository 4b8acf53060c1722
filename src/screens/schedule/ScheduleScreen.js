import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ScheduleScreen() {
  return (
    <Screen>
      <TabHeader title="Schedule" />
    </Screen>
  );
}
