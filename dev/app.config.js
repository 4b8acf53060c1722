const { name, slug, scheme, userInterfaceStyle } = require('../app.json').expo;

// Native settings come from the development build, which is made from the root app.json.
module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  extra: { usesSocketStandIn: Boolean(process.env.SOCKET_STAND_IN) },
};
