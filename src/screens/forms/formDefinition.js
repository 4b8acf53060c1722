import { randomUUID } from 'expo-crypto';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Phone from 'lucide-react-native/icons/phone';
import Type from 'lucide-react-native/icons/type';
import { z } from 'zod';
import { limits } from '../../redux/api/generated/limits';
import { hues } from '../../theme/tokens';
import { createTextSchema } from '../../utils/validation';

export const formLimits = limits.FormDefinition;
export const fieldLimits = limits['FormField-Input'];

export const FIELD_TYPES = {
  text: { name: 'Text', description: 'A short written answer', icon: Type, hue: hues.blue },
  phone: { name: 'Phone', description: 'Another number, such as an emergency contact', icon: Phone, hue: hues.green },
  choice: { name: 'Choice', description: 'One option from your list', icon: ListChecks, hue: hues.violet },
  sessionPicker: {
    name: 'Session picker',
    description: 'Books a session that has places',
    icon: CalendarDays,
    hue: hues.cyan,
  },
};

function splitOptions(text) {
  return text
    .split('\n')
    .map((option) => option.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

function findOptionsError(options) {
  const { items, maxItems } = fieldLimits.options;
  if (options.length === 0 || options.length > maxItems) {
    return `Enter 1 to ${maxItems} options`;
  }
  if (options.some((option) => option.length > items.maxLength)) {
    return `Keep each option to ${items.maxLength} characters or fewer`;
  }
  return new Set(options).size < options.length ? 'Remove the repeated option' : undefined;
}

const fieldSchema = z
  .looseObject({ label: createTextSchema(fieldLimits.label, 'Enter a question') })
  .superRefine(({ optionsText, serviceIds, type }, context) => {
    const optionsError = type === 'choice' && findOptionsError(splitOptions(optionsText));
    if (optionsError) {
      context.addIssue({ code: 'custom', path: ['optionsText'], message: optionsError });
    }
    if (type === 'sessionPicker' && serviceIds.length === 0) {
      context.addIssue({ code: 'custom', path: ['serviceIds'], message: 'Choose at least one service' });
    }
  });

export const formSchema = z.object({
  title: createTextSchema(formLimits.title, 'Enter a title'),
  description: createTextSchema(formLimits.description),
  fields: z.array(fieldSchema),
  active: z.boolean(),
  version: z.number().optional(),
});

export function createField(type) {
  const isPicker = type === 'sessionPicker';
  return {
    key: randomUUID(),
    type,
    label: isPicker ? 'Choose a session' : '',
    required: isPicker,
    optionsText: '',
    allowGuests: false,
    maxGuests: 1,
    serviceIds: [],
  };
}

export function toFormValues({ title = '', description = '', fields = [], active = true, version } = {}) {
  const toFieldValues = ({ options, ...field }) => ({
    ...field,
    maxGuests: Math.max(field.maxGuests, 1),
    optionsText: options.join('\n'),
  });
  return { title, description, fields: fields.map(toFieldValues), active, version };
}

export function toFormDefinition({ fields, ...values }) {
  const toField = ({ optionsText, ...field }) => ({ ...field, options: splitOptions(optionsText) });
  return { ...values, fields: fields.map(toField) };
}
