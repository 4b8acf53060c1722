import { capitalize } from '../../utils/text';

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
  return capitalize(identifier.replaceAll('_', ' '));
}

function getParameterLabel({ component, name }) {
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

export function formatComponent(template, component, values) {
  return listSegments(template, component, values)
    .map((segment) => segment.text)
    .join('');
}

export function formatTemplate(template, values) {
  const sections = ['header', 'body', 'footer'].map((component) => formatComponent(template, component, values));
  return sections.filter(Boolean).join('\n\n');
}

/** Returns the `key` and the TextField props of each value that a send needs. */
export function listFields({ parameters, linkParameters = [] }) {
  return [
    ...parameters.map((parameter) => ({ key: parameter.key, label: getParameterLabel(parameter) })),
    ...linkParameters.map(({ key, label, urlPrefix }) => ({
      key,
      label: `Link for “${label}”`,
      hint: `The part after ${urlPrefix}`,
      autoCapitalize: 'none',
      autoCorrect: false,
      keyboardType: 'url',
    })),
  ];
}

/** Returns the form values by parameter key, with `firstName` in the parameter that follows a greeting. */
export function getInitialValues(template, firstName) {
  const greetingKey = `body_${template.body.match(GREETING_PATTERN)?.[1]}`;
  return Object.fromEntries(listFields(template).map(({ key }) => [key, key === greetingKey ? firstName : '']));
}
