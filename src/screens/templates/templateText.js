const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/;
const GREETING_PATTERN = /^(?:hi|hello|hey|dear) \{\{(\w+)\}\}/i;

const RECONNECT_MESSAGE = 'WhatsApp needs to be reconnected. An admin can do that in Profile → Channels.';

export const TEMPLATE_ERROR_MESSAGES = {
  channel_disconnected: RECONNECT_MESSAGE,
  connection_unavailable: RECONNECT_MESSAGE,
  meta_token_rejected: RECONNECT_MESSAGE,
  meta_unavailable: "WhatsApp isn't responding. Try again in a moment.",
  template_too_long: "That's too long for WhatsApp. Shorten what you filled in.",
  template_unavailable: 'WhatsApp no longer allows this template. Choose another.',
};

/** "first_name" becomes "First name". */
export function formatIdentifier(identifier) {
  const words = identifier.replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getParameterLabel({ component, name }) {
  if (/^\d+$/.test(name)) {
    return component === 'header' ? 'Heading' : `Blank ${name}`;
  }
  return formatIdentifier(name);
}

/** Splits the header or body into `{ text, isValue }` segments. A parameter without a value shows its label. */
export function listSegments(template, component, values = {}) {
  // Splitting on a pattern with one group puts the parameter names at the odd indexes.
  return template[component].split(PLACEHOLDER_PATTERN).map((text, index) => {
    if (index % 2 === 0) {
      return { text, isValue: false };
    }
    const value = values[`${component}_${text}`]?.trim().replace(/\s+/g, ' ');
    return { text: value || `[${getParameterLabel({ component, name: text })}]`, isValue: true };
  });
}

export function formatTemplateBody(template) {
  return listSegments(template, 'body')
    .map((segment) => segment.text)
    .join('');
}

/** Returns the form values by parameter key, with `firstName` in the parameter that follows a greeting. */
export function getInitialValues(template, firstName) {
  const greetingKey = `body_${template.body.match(GREETING_PATTERN)?.[1]}`;
  return Object.fromEntries(template.parameters.map(({ key }) => [key, key === greetingKey ? firstName : '']));
}
