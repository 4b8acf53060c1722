import { getFirstName } from './text';

export const NAME_PLACEHOLDER = '{name}';
const PLACEHOLDER_PATTERN = /(,? ?)\{name\}/gi;

/** Replaces each placeholder with the first name. For a null `customerName`, "Hi {name}!" becomes "Hi!". */
export function fillCannedResponse(body, customerName) {
  return body.replace(PLACEHOLDER_PATTERN, (match, separator) =>
    customerName ? separator + getFirstName(customerName) : '',
  );
}
