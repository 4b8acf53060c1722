import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { CreateWorkspaceForm } from './components/CreateWorkspaceForm';

export function CreateWorkspaceScreen() {
  return (
    <Screen>
      <ScreenHeader offlineMessage="You're offline" />
      <ScrollContent>
        <CreateWorkspaceForm />
      </ScrollContent>
    </Screen>
  );
}
