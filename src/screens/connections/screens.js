import { restrictToAdmins } from '../../navigation/restrictToAdmins';
import { CustomerNoticesScreen } from '../notices/CustomerNoticesScreen';
import { ConnectChannelScreen } from './ConnectChannelScreen';
import { ConnectionsScreen } from './ConnectionsScreen';

export const connectionScreens = {
  Connections: { component: ConnectionsScreen, path: 'settings/channels' },
  ConnectChannel: { component: restrictToAdmins(ConnectChannelScreen) },
  CustomerNotices: { component: restrictToAdmins(CustomerNoticesScreen), path: 'settings/automatic-messages' },
};
