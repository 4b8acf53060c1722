import { restrictToAdmins } from '../../navigation/restrictToAdmins';
import { CustomerNoticesScreen } from '../notices/CustomerNoticesScreen';
import { UnreachedCustomersScreen } from '../notices/UnreachedCustomersScreen';
import { RosterScreen } from '../roster/RosterScreen';
import { ServiceEditorScreen } from '../services/ServiceEditorScreen';
import { ServicesScreen } from '../services/ServicesScreen';
import { AiVoiceScreen } from './AiVoiceScreen';
import { CannedResponseEditorScreen } from './CannedResponseEditorScreen';
import { CannedResponsesScreen } from './CannedResponsesScreen';

export const settingsScreens = {
  Services: { component: restrictToAdmins(ServicesScreen), path: 'settings/services' },
  ServiceEditor: { component: restrictToAdmins(ServiceEditorScreen) },
  Roster: { component: RosterScreen, path: 'roster' },
  AiVoice: { component: restrictToAdmins(AiVoiceScreen), path: 'settings/ai-voice' },
  CannedResponses: { component: CannedResponsesScreen, path: 'settings/saved-replies' },
  CannedResponseEditor: { component: CannedResponseEditorScreen },
  CustomerNotices: { component: restrictToAdmins(CustomerNoticesScreen), path: 'settings/automatic-messages' },
  UnreachedCustomers: { component: UnreachedCustomersScreen },
};
