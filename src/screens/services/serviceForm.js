import { z } from 'zod';
import { limits } from '../../redux/api/generated/limits';
import { hues } from '../../theme/tokens';
import { createTextSchema } from '../../utils/validation';

const { minimum, maximum } = limits.ServiceCreate.durationMin;
const DURATION_MESSAGE = `Enter a whole number of minutes from ${minimum} to ${maximum}`;

export const SERVICE_ERROR_MESSAGES = {
  service_limit_reached: "You've reached the limit for services. Retire one that you no longer offer.",
  service_name_taken: 'Another service already has this name.',
};

export const serviceSchema = z.object({
  name: createTextSchema(limits.ServiceCreate.name, 'Enter a name'),
  durationMin: z
    .string()
    .trim()
    .regex(/^\d+$/, DURATION_MESSAGE)
    .transform(Number)
    .refine((minuteCount) => minuteCount >= minimum && minuteCount <= maximum, DURATION_MESSAGE),
  colour: z.string(),
  isPublic: z.boolean('Choose Public or Private'),
  version: z.number().optional(),
});

export function toFormValues({ name, durationMin, colour, isPublic, version }) {
  return { name, durationMin: String(durationMin), colour, isPublic, version };
}

/** Returns the values of a new service, in a color that `services` do not use yet. */
export function getNewServiceValues(services) {
  const unusedHue = Object.values(hues).find((hue) => services.every(({ colour }) => colour !== hue));
  // No default for isPublic: true can disclose a confidential appointment, and false leaves forms empty.
  return { name: '', durationMin: '60', colour: unusedHue ?? hues.cyan, isPublic: null };
}
