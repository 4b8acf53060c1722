import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './files';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writePickedFile() {
  const file = new File(Paths.cache, 'picked.pdf');
  file.write('content');
  return { uri: file.uri, name: 'Price list.pdf', mime: 'application/pdf' };
}

const readText = async (uri) => new File(await files.resolveUri(uri)).text();

function mockDownload() {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination) => {
    destination.write('content');
    return destination;
  });
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('an outbox copy outlives the picked file', async () => {
  const pickedFile = writePickedFile();
  const { uri } = await files.copyToOutbox(pickedFile);

  await files.deleteFile(pickedFile.uri);

  expect(await readText(uri)).toBe('content');
});

test('stores an outbox URI without the app directory, and uploads from the current one', async () => {
  const file = await files.copyToOutbox(writePickedFile());

  const part = await files.createFormPart(file);

  expect(file.uri).toMatch(/^outbox:[\w-]+\.pdf$/);
  expect(part).toEqual({
    uri: expect.stringContaining(Paths.document.uri),
    name: 'Price list.pdf',
    type: 'application/pdf',
  });
});

test('has no form part for a file of a cleared outbox', async () => {
  const file = await files.copyToOutbox(writePickedFile());

  await files.clearOutbox();

  expect(await files.createFormPart(file)).toBeNull();
});

test('downloads a file once per cache key', async () => {
  mockDownload();
  const request = {
    cacheKey: 'attachment-1',
    name: 'Class #2: 50%.pdf',
    getUrl: jest.fn(async () => 'http://api.test/file'),
  };

  await files.downloadFile(request);
  const uri = await files.downloadFile(request);

  expect(await readText(uri)).toBe('content');
  expect(request.getUrl).toHaveBeenCalledTimes(1);
});

test('does not cache the partial file of a failed download', async () => {
  mockDownload().mockImplementationOnce(async (url, destination) => {
    destination.write('cont');
    throw new Error('connection lost');
  });
  const request = { cacheKey: 'attachment-2', name: 'a.pdf', getUrl: async () => 'http://api.test/file' };
  await expect(files.downloadFile(request)).rejects.toThrow('connection lost');

  const uri = await files.downloadFile(request);

  expect(await readText(uri)).toBe('content');
});

test('shares text as a file of its type', async () => {
  await files.shareText({ name: 'customers.csv', mime: 'text/csv', text: 'name' });

  const [uri, options] = shareAsync.mock.lastCall;
  expect([await readText(uri), options]).toEqual(['name', { mimeType: 'text/csv' }]);
});

test('resolves to no documents when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocuments()).toEqual([]);
});
