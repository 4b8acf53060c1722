const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
/** The image types that the server decodes. It stores any other image, such as an SVG, as a document. */
const IMAGE_MIME_PATTERN = /^image\/(jpe?g|png|gif|webp|hei[cf]|avif)$/;

/** @typedef {{ uri: string, name: string, mime: string, sizeBytes: number, kind: string }} LocalFile */

function getFileKind(mime) {
  if (IMAGE_MIME_PATTERN.test(mime)) {
    return 'image';
  }
  return ['video', 'audio'].find((kind) => mime.startsWith(`${kind}/`)) ?? 'document';
}

/** @returns {LocalFile} Plain JSON, so that drafts and the outbox can persist it. */
export function createLocalFile({ uri, name, mime, sizeBytes }) {
  const knownMime = mime || 'application/octet-stream';
  return { uri, name, mime: knownMime, sizeBytes, kind: getFileKind(knownMime) };
}

export function formatFileSize(sizeBytes) {
  return sizeBytes < MEGABYTE
    ? `${Math.max(1, Math.round(sizeBytes / KILOBYTE))} KB`
    : `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}

/** Returns the extension in upper case, such as "PDF", or "File" without one. */
export function formatFileType(name) {
  return name.match(/\.([a-z0-9]{1,5})$/i)?.[1].toUpperCase() ?? 'File';
}

/** formatPlaybackTime(78_000) is "1:18". */
export function formatPlaybackTime(durationMs) {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
