import { CustomerNoticesScreen } from '../notices/CustomerNoticesScreen';
import { ConnectChannelScreen } from './ConnectChannelScreen';
import { ConnectionsScreen } from './ConnectionsScreen';

export const connectionScreens = {
  Connections: { component: ConnectionsScreen, path: 'settings/channels' },
  ConnectChannel: { component: ConnectChannelScreen },
  CustomerNotices: { component: CustomerNoticesScreen, path: 'settings/automatic-messages' },
};
