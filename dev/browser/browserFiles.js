import { randomUUID } from 'expo-crypto';
import { createLocalFile } from '../../src/utils/files';

const OUTBOX_CACHE_NAME = 'outbox';
const OUTBOX_URI_PREFIX = '/outbox/';
const ACCEPTED_TYPES = { photo: ['image/*'], video: ['video/*'], mixed: ['image/*', 'video/*'] };

function pickDocuments({ types = [], multiple = false } = {}) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: types.join(','),
      multiple,
      hidden: true,
    });
    function handleClose() {
      input.remove();
      resolve(
        [...input.files].map((file) =>
          createLocalFile({ uri: URL.createObjectURL(file), name: file.name, mime: file.type, sizeBytes: file.size }),
        ),
      );
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });
}

/** Outbox files are in Cache Storage, which survives a reload; object URLs do not. */
async function readBlob(uri) {
  const response = uri.startsWith(OUTBOX_URI_PREFIX) ? await caches.match(uri) : await fetch(uri);
  return response?.blob();
}

async function copyToOutbox(file) {
  const uri = OUTBOX_URI_PREFIX + randomUUID();
  const cache = await caches.open(OUTBOX_CACHE_NAME);
  await cache.put(uri, new Response(await readBlob(file.uri)));
  return { ...file, uri };
}

async function createFormPart({ uri, name, mime }) {
  const blob = await readBlob(uri);
  return blob ? new File([blob], name, { type: mime }) : null;
}

async function shareFile({ uri, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Stands in for src/services/files.js. Sharing a file downloads it. */
export const browserFiles = {
  clearCache: async () => {},
  clearOutbox: () => caches.delete(OUTBOX_CACHE_NAME),
  copyToOutbox,
  createFormPart,
  deleteFile: async (uri) => (await caches.open(OUTBOX_CACHE_NAME)).delete(uri),
  downloadFile: async ({ getUrl }) => URL.createObjectURL(await readBlob(await getUrl())),
  pickDocuments,
  resolveUri: async (uri) => URL.createObjectURL((await readBlob(uri)) ?? new Blob()),
  shareFile,
  shareText: ({ name, mime, text }) => shareFile({ name, uri: URL.createObjectURL(new Blob([text], { type: mime })) }),
};

async function pickMedia({ mediaType, maxCount = 1 }) {
  return { files: await pickDocuments({ types: ACCEPTED_TYPES[mediaType], multiple: maxCount > 1 }) };
}

/** Stands in for src/services/mediaPicker.js. A file input needs no permission, so the settings link never shows. */
export const browserMediaPicker = { captureWithCamera: pickMedia, pickFromLibrary: pickMedia };
