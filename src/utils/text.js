/** formatCount(1, 'guest') is "1 guest"; formatCount(2, 'guest') is "2 guests". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

/** Returns up to two initials; empty for a name without letters, such as a phone number. */
export function getInitials(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : (letters[0] ?? '')).toUpperCase();
}

function normalizeText(text) {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** True if `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text, query) {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
