import { pickChangedFields } from '../../utils/pickChangedFields';

const findField = (fields, key) => fields.find((field) => field.key === key);

/** A three-way merge by key, in the order of `editedFields`. An edited field outlives its concurrent removal. */
function mergeFields(editedFields, previousFields, latestFields) {
  const retainedFields = editedFields.flatMap((field) => {
    const edits = pickChangedFields(field, findField(previousFields, field.key) ?? {});
    const latestField = findField(latestFields, field.key);
    if (latestField) {
      return { ...latestField, ...edits };
    }
    return Object.keys(edits).length > 0 ? field : [];
  });
  const addedFields = latestFields.filter(({ key }) => !findField([...previousFields, ...editedFields], key));
  return [...retainedFields, ...addedFields];
}

/** Returns the values to apply over `latestValues`, so that both the user's edits and a colleague's are kept. */
export function pickFormEdits(values, previousValues, latestValues) {
  const edits = pickChangedFields(values, previousValues);
  return edits.fields
    ? { ...edits, fields: mergeFields(edits.fields, previousValues.fields, latestValues.fields) }
    : edits;
}
