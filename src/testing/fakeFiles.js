import { createLocalFile } from '../utils/files';

export function createPickedFile({ name = 'photo.jpg', mime = 'image/jpeg', sizeBytes = 2048 } = {}) {
  return createLocalFile({ uri: `file:///picked/${name}`, name, mime, sizeBytes });
}

export function createAttachment({ id = 'attachment-1', ...fields } = {}) {
  return {
    id,
    kind: 'image',
    status: 'ready',
    name: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: 2048,
    url: `http://api.test/files/${id}/original`,
    thumbnailUrl: `http://api.test/files/${id}/thumbnail`,
    playbackUrl: null,
    width: 800,
    height: 600,
    durationMs: null,
    ...fields,
  };
}

const createAsyncMock = (result) => jest.fn(async () => result);

export function createFakeFiles() {
  return {
    clearCache: createAsyncMock(),
    clearOutbox: createAsyncMock(),
    copyToOutbox: jest.fn(async (file) => ({ ...file, uri: `outbox:${file.name}` })),
    createFormPart: jest.fn(async ({ uri, name, mime }) => ({ uri, name, type: mime })),
    deleteFile: createAsyncMock(),
    downloadFile: jest.fn(async ({ getUrl }) => `cached:${await getUrl()}`),
    pickDocuments: createAsyncMock([]),
    resolveUri: jest.fn(async (uri) => uri),
    shareFile: createAsyncMock(),
    shareText: createAsyncMock(),
  };
}

export function createFakeMediaPicker() {
  return {
    captureWithCamera: createAsyncMock({ files: [] }),
    openSettings: createAsyncMock(),
    pickFromLibrary: createAsyncMock({ files: [] }),
  };
}
