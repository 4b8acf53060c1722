import { z } from 'zod';
import { limits } from '../../redux/api/generated/limits';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { createTextSchema } from '../../utils/validation';

export const customerLimits = limits.CustomerCreate;
export const INVALID_PHONE_MESSAGE = 'Check this number. For another country, start with + and its code.';

const { tags: tagLimits } = customerLimits;

export const nameSchema = createTextSchema(customerLimits.name, "Enter the customer's name");
export const phoneSchema = createTextSchema({ maxLength: customerLimits.phones.items.maxLength });

const usernameSchema = createTextSchema(limits.Handle.externalId).regex(
  /^(@?[\w.-]+)?$/,
  'Use only letters, numbers, dots and underscores',
);

function splitTags(text) {
  return text
    .split(/[,;，、\n]/)
    .map((tag) => tag.trim())
    .filter(Boolean);
}

export const customerSchema = z.object({
  name: nameSchema,
  phones: z.array(z.object({ value: phoneSchema })),
  usernames: z.array(z.object({ value: usernameSchema })),
  tags: z
    .string()
    .refine((text) => splitTags(text).length <= tagLimits.maxItems, `Use ${tagLimits.maxItems} tags or fewer`)
    .refine(
      (text) => splitTags(text).every((tag) => tag.length <= tagLimits.items.maxLength),
      `Keep each tag to ${tagLimits.items.maxLength} characters or fewer`,
    ),
  notes: createTextSchema(customerLimits.notes),
  isOptedOut: z.boolean(),
  version: z.number().optional(),
});

const isInstagramHandle = (handle) => handle.platform === 'instagram';
const toListValues = (values) => (values.length > 0 ? values : ['']).map((value) => ({ value }));
const fromListValues = (items) => items.map((item) => item.value).filter(Boolean);

export function toFormValues({
  name = '',
  displayPhones = [],
  handles = [],
  tags = [],
  notes = '',
  isOptedOut,
  version,
}) {
  return {
    name,
    phones: toListValues(displayPhones),
    usernames: toListValues(handles.filter(isInstagramHandle).map((handle) => handle.externalId)),
    tags: tags.join(', '),
    notes,
    isOptedOut: Boolean(isOptedOut),
    version,
  };
}

/** Puts the user's text after a colleague's. Of notes that the user only extended, that is the extension. */
function mergeNotes(editedNotes, previousNotes, latestNotes) {
  const addition = (
    editedNotes.startsWith(previousNotes) ? editedNotes.slice(previousNotes.length) : editedNotes
  ).trim();
  return [latestNotes, addition].filter(Boolean).join('\n\n');
}

/** Returns the values to apply over `latestValues`. Notes that both the user and a colleague changed keep both texts. */
export function pickCustomerEdits(values, previousValues, latestValues) {
  const edits = pickChangedFields(values, previousValues);
  // The latest notes equal the user's after a save whose response was lost.
  const hasNotesConflict =
    'notes' in edits && ![previousValues.notes, values.notes.trim()].includes(latestValues.notes);
  return hasNotesConflict
    ? { ...edits, notes: mergeNotes(values.notes, previousValues.notes, latestValues.notes) }
    : edits;
}

/** The form edits Instagram handles only, so the other `existingHandles` are kept. */
export function toCustomerBody({ phones, usernames, tags, ...values }, existingHandles = []) {
  return {
    ...values,
    phones: fromListValues(phones),
    handles: [
      ...existingHandles.filter((handle) => !isInstagramHandle(handle)),
      ...fromListValues(usernames).map((externalId) => ({ platform: 'instagram', externalId })),
    ],
    tags: splitTags(tags),
  };
}

/** The details of a conversation's sender, in the shape of a customer. */
export function getSenderDetails({ customerId, customerName, contactPhone, contactUsername, platform }) {
  return {
    name: (!customerId && customerName) || '',
    displayPhones: contactPhone ? [contactPhone] : [],
    handles: contactUsername ? [{ platform, externalId: contactUsername }] : [],
  };
}

/** Returns the index of the input whose phone the server rejected, or undefined. Blank inputs are not sent. */
export function findInvalidPhoneIndex(error, phoneInputs) {
  const sentIndexes = phoneInputs.flatMap(({ value }, index) => (value ? [index] : []));
  return sentIndexes.find((_, sentIndex) => error.fieldErrors?.[`phones.${sentIndex}`]);
}
