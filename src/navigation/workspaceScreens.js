import { workspaceSetupScreens } from '../screens/auth/screens';
import { channelScreens } from '../screens/channels/screens';
import { connectionScreens } from '../screens/connections/screens';
import { customerScreens } from '../screens/customers/screens';
import { formScreens } from '../screens/forms/screens';
import { inboxScreens } from '../screens/inbox/screens';
import { notificationScreens } from '../screens/notifications/screens';
import { profileScreens } from '../screens/profile/screens';
import { scheduleScreens } from '../screens/schedule/screens';
import { settingsScreens } from '../screens/settings/screens';
import { TabNavigator, tabs } from './TabNavigator';

/** These cover the tab bar and share one stack, because each can be reached from several tabs. */
const detailScreens = {
  ...inboxScreens,
  ...scheduleScreens,
  ...customerScreens,
  ...formScreens,
  ...channelScreens,
  ...notificationScreens,
  ...profileScreens,
  ...settingsScreens,
  ...connectionScreens,
  ...workspaceSetupScreens,
};

export const workspaceScreens = { Tabs: { component: TabNavigator }, ...detailScreens };

function getPaths(screens) {
  return Object.fromEntries(Object.entries(screens).flatMap(([name, { path }]) => (path ? [[name, path]] : [])));
}

export const linking = {
  prefixes: ['foyer://'],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: getPaths(tabs) }, ...getPaths(detailScreens) } },
};
