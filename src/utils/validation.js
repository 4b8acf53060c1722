import { z } from 'zod';

/** Returns a schema for trimmed text. `fieldLimits` comes from the generated limits; a minLength makes it required. */
export function createTextSchema({ minLength = 0, maxLength }, requiredMessage) {
  return z
    .string()
    .trim()
    .min(minLength, requiredMessage)
    .max(maxLength, `Use ${maxLength.toLocaleString('en')} characters or fewer`);
}

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter an email address')
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter an email address like name@example.com' }));
