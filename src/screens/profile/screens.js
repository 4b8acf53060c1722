import { restrictToAdmins } from '../../navigation/restrictToAdmins';
import { TeamScreen } from '../team/TeamScreen';
import { WorkspaceSettingsScreen } from '../workspace/WorkspaceSettingsScreen';
import { AccountScreen } from './AccountScreen';
import { PasswordScreen } from './PasswordScreen';
import { PreferencesScreen } from './PreferencesScreen';

export const profileScreens = {
  Account: { component: AccountScreen, path: 'account' },
  Password: { component: PasswordScreen, path: 'account/password' },
  Preferences: { component: PreferencesScreen, path: 'preferences' },
  Team: { component: restrictToAdmins(TeamScreen), path: 'team' },
  WorkspaceSettings: { component: restrictToAdmins(WorkspaceSettingsScreen), path: 'workspace' },
};
