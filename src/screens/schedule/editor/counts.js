/** Returns NaN unless `text` is a whole number within the limits. */
export function parseCount(text, { minimum, maximum }) {
  const count = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return count >= minimum && count <= maximum ? count : NaN;
}

export function formatCountError({ minimum, maximum }) {
  return `Enter a number from ${minimum} to ${maximum}`;
}
