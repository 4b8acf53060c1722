import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { createLocalFile } from '../utils/files';
import { catchFailure } from './catchFailure';

const OUTBOX_URI_PREFIX = 'outbox:';

const getOutboxDirectory = () => new Directory(Paths.document, 'outbox');
const getCacheDirectory = (...segments) => new Directory(Paths.cache, 'files', ...segments);

function createDirectory(directory) {
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** An outbox URI is relative, because iOS moves the app's directories when the app is updated. */
function getFile(uri) {
  return uri.startsWith(OUTBOX_URI_PREFIX)
    ? new File(getOutboxDirectory(), uri.slice(OUTBOX_URI_PREFIX.length))
    : new File(uri);
}

/** Characters that a file system or a file URI treats specially become underscores. */
function toSafeName(name) {
  return name.replace(/[\\/:*?"<>|%#[\]^]/g, '_');
}

/** Resolves to the chosen files, or to [] if the user cancels. `types` are MIME patterns. */
async function pickDocuments({ types = ['*/*'], multiple = false } = {}) {
  const { assets } = await getDocumentAsync({ type: types, multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name, mimeType, size }) =>
    createLocalFile({ uri, name, mime: mimeType, sizeBytes: size ?? new File(uri).size }),
  );
}

/** Copies a picked file out of the cache, which the system can empty at any time. */
async function copyToOutbox(file) {
  const source = new File(file.uri);
  // iOS players choose a decoder by the extension.
  const storedName = randomUUID() + source.extension;
  await source.copy(new File(createDirectory(getOutboxDirectory()), storedName));
  return { ...file, uri: OUTBOX_URI_PREFIX + storedName };
}

/** Resolves to the FormData value that uploads `file`, or to null if the file no longer exists. */
async function createFormPart({ uri, name, mime }) {
  const file = getFile(uri);
  return file.exists ? { uri: file.uri, name, type: mime } : null;
}

/** Resolves to the URI of a cached download. `getUrl` is called only if nothing is cached under `cacheKey`. */
async function downloadFile({ cacheKey, name, getUrl }) {
  const file = new File(createDirectory(getCacheDirectory(cacheKey)), toSafeName(name));
  if (!file.exists) {
    // Android leaves a partial file at the destination of a failed download.
    const download = await File.downloadFileAsync(await getUrl(), new File(getCacheDirectory(), randomUUID()));
    await download.move(file, { overwrite: true });
  }
  return file.uri;
}

/** Opens the system's share sheet, from which the file can be viewed, saved or sent. */
function shareFile({ uri, mime }) {
  return shareAsync(uri, { mimeType: mime });
}

function shareText({ name, mime, text }) {
  const file = new File(createDirectory(getCacheDirectory('shared')), toSafeName(name));
  file.write(text);
  return shareFile({ uri: file.uri, mime });
}

function deleteFile(uri) {
  deleteIfPresent(getFile(uri));
}

function clearOutbox() {
  deleteIfPresent(getOutboxDirectory());
}

async function clearCache() {
  deleteIfPresent(getCacheDirectory());
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

export const files = {
  clearCache: catchFailure(clearCache),
  clearOutbox: catchFailure(clearOutbox),
  copyToOutbox,
  createFormPart,
  deleteFile: catchFailure(deleteFile),
  downloadFile,
  pickDocuments,
  /** Resolves a local file's `uri` to one that image views and players can open. */
  resolveUri: async (uri) => getFile(uri).uri,
  shareFile,
  shareText,
};
