const COMMON_MESSAGES = {
  body_too_large: "That's too large to send.",
  forbidden: "Your role doesn't allow this. Ask an admin.",
  not_found: 'This no longer exists.',
  offline: "You're offline. Reconnect and try again.",
  owner_required: 'A workspace needs an owner. Make someone else the owner first.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  timeout: 'That took too long. Try again.',
  unavailable: "Foyer isn't responding. Try again soon.",
  unreachable: "Can't reach Foyer. Check your connection and try again.",
  validation_failed: "Something you entered isn't valid. Check it and try again.",
  version_conflict: 'Changed by someone else, reload',
};

/** Returns the user's wording for an API error. `messagesByCode` holds the codes of one feature. */
export function getErrorMessage(error, messagesByCode = {}) {
  return messagesByCode[error.code] ?? COMMON_MESSAGES[error.code] ?? 'Something went wrong. Try again.';
}

/** Returns the banner text of a form with invalid inputs, which can be off screen, or undefined. */
export function getInvalidFormMessage({ errors }) {
  return Object.keys(errors).length > 0 ? 'Check the fields marked in red.' : undefined;
}
