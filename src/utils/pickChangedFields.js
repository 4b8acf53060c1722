/** Returns the fields of `values` whose JSON differs from that of the same field in `previousValues`. */
export function pickChangedFields(values, previousValues) {
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(previousValues[name]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}
