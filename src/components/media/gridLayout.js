const MAX_COLUMN_COUNT = 3;
const ROW_HEIGHT = 104;
const SINGLE_ROW_HEIGHT = 120;
const MIN_ASPECT_RATIO = 0.85;
const MAX_ASPECT_RATIO = 2;

/** A local file has a `uri`; an attachment has an `id`. */
export function getFileKey(file) {
  return file.uri ?? file.id;
}

/** Splits `items` into rows whose lengths differ by at most one, with the shorter rows first. */
export function splitIntoRows(items) {
  const rowCount = Math.ceil(items.length / MAX_COLUMN_COUNT);
  const shortLength = Math.floor(items.length / rowCount);
  const shortRowCount = rowCount - (items.length % rowCount);
  const getStartIndex = (rowIndex) => rowIndex * shortLength + Math.max(0, rowIndex - shortRowCount);
  return Array.from({ length: rowCount }, (_, index) => items.slice(getStartIndex(index), getStartIndex(index + 1)));
}

/** The height is known before any image loads, so the thread does not shift. */
export function getRowHeight(items, gridWidth) {
  if (items.length > 1) {
    return items.length > MAX_COLUMN_COUNT ? ROW_HEIGHT : SINGLE_ROW_HEIGHT;
  }
  const [{ width, height }] = items;
  const aspectRatio = width && height ? width / height : 4 / 3;
  return Math.round(gridWidth / Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO));
}
