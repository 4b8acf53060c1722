import { TeamChannelScreen } from './TeamChannelScreen';

export const channelScreens = { TeamChannel: { component: TeamChannelScreen, path: 'channels/:channelId' } };
