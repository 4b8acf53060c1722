import { restrictToAdmins } from '../../navigation/restrictToAdmins';
import { ConnectChannelScreen } from './ConnectChannelScreen';
import { ConnectionsScreen } from './ConnectionsScreen';

export const connectionScreens = {
  Connections: { component: restrictToAdmins(ConnectionsScreen), path: 'settings/channels' },
  ConnectChannel: { component: restrictToAdmins(ConnectChannelScreen) },
};
