import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from '../../redux/api/generated/constants';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatFileSize } from '../../utils/files';
import { formatCount } from '../../utils/text';
import { customerLimits } from './customerForm';

const TOO_LARGE_MESSAGE = `That file is too large. Split it into files of up to ${formatFileSize(MAX_IMPORT_FILE_BYTES)} and ${formatCount(MAX_IMPORT_ROW_COUNT, 'row')}.`;

const ROW_MESSAGES = {
  handles_invalid: (value) => `“${value}” isn't a username.`,
  name_ambiguous: (value) =>
    `You already have a customer named “${value}”, and no phone or username shows whether this is them. If it's someone else, add them with + in Customers.`,
  name_invalid: () => `The name is longer than ${customerLimits.name.maxLength} characters.`,
  name_missing: () => 'The name is missing.',
  name_repeated: (value) =>
    `“${value}” is also in an earlier row, and nothing tells them apart. If they're two people, give this one a phone, tag or note.`,
  notes_invalid: () => `The notes are longer than ${customerLimits.notes.maxLength.toLocaleString('en')} characters.`,
  opt_out_invalid: (value) => `“Opted out” must be yes or no, not “${value}”.`,
  phone_invalid: (value) => `“${value}” isn't a phone number. For another country, start with + and its code.`,
  phone_scientific_notation: (value) =>
    `The spreadsheet shortened this phone to “${value}”. Format the column as text and enter the number again.`,
  phones_invalid: () => `There are more than ${customerLimits.phones.maxItems} phones.`,
  tags_invalid: () =>
    `Use up to ${customerLimits.tags.maxItems} tags of ${customerLimits.tags.items.maxLength} characters each.`,
  too_many_cells: (value) => `“${value}” is in a column without a heading.`,
};

export function describeRowError({ code, value }) {
  return ROW_MESSAGES[code](value);
}

export function describeImportError(error) {
  return getErrorMessage(error, {
    body_too_large: TOO_LARGE_MESSAGE,
    csv_header_missing: "We couldn't find a “Name” column. Add a row of headings, such as Name and Phone, at the top.",
    csv_malformed: `Row ${error.details?.rowNumber} has a quotation mark out of place. Fix it, then choose the file again.`,
    csv_not_utf8:
      "This file isn't saved as CSV UTF-8. In Excel, choose Save As, then “CSV UTF-8”. In Google Sheets, choose File, Download, then CSV.",
    csv_too_large: TOO_LARGE_MESSAGE,
    file_missing: "We couldn't open that file. Choose it again.",
    not_found: 'This preview has expired. Choose the file again.',
  });
}
