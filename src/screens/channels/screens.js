export const channelScreens = {};
