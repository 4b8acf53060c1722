const ROUTES = {
  conversation: { name: 'Conversation', paramName: 'conversationId' },
  form: { name: 'Form', paramName: 'formId' },
  session: { name: 'Session', paramName: 'sessionId' },
  teamChannel: { name: 'TeamChannel', paramName: 'channelId' },
};

/** Opens what a notification is about. That screen reports a target that no longer exists. */
export function openTarget(navigation, { targetType, targetId }) {
  const { name, paramName } = ROUTES[targetType];
  navigation.navigate(name, { [paramName]: targetId });
}
