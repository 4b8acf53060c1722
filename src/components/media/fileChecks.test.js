import fc from 'fast-check';
import { createPickedFile } from '../../testing/fakeFiles';
import { checkFiles, MAX_FILE_BYTES, MAX_FILE_COUNT } from './fileChecks';

const MEGABYTE = 1024 * 1024;
const platformRules = {
  platform: 'whatsapp',
  rules: [
    { kind: 'image', mimeTypes: ['image/jpeg'], maxSizeBytes: 5 * MEGABYTE },
    { kind: 'video', mimeTypes: ['video/mp4'], maxSizeBytes: 16 * MEGABYTE },
    { kind: 'audio', mimeTypes: ['audio/mp4'], maxSizeBytes: 16 * MEGABYTE },
    { kind: 'document', mimeTypes: ['application/pdf'], maxSizeBytes: MAX_FILE_BYTES },
  ],
};

const listProblems = (fields) => checkFiles([createPickedFile(fields)], { currentCount: 0, platformRules }).problems;

test.each([
  { mime: 'image/heic', sizeBytes: 20 * MEGABYTE },
  { mime: 'video/quicktime' },
  { mime: 'audio/x-m4a' },
  { mime: 'application/pdf', sizeBytes: MAX_FILE_BYTES },
])('accepts $mime, which the server stores in an accepted form', (fields) => {
  expect(listProblems(fields)).toEqual([]);
});

test.each([
  [{ sizeBytes: MAX_FILE_BYTES + 1 }, 'photo.jpg is too large. Each file can be up to 25 MB.'],
  [{ sizeBytes: 0 }, 'photo.jpg is empty.'],
  [{ name: 'a.zip', mime: 'application/zip' }, "WhatsApp doesn't accept a.zip (ZIP)."],
  [{ name: 'a.gif', mime: 'image/gif' }, "WhatsApp doesn't accept a.gif (GIF). Add it as a sticker instead."],
  [
    { name: 'a.mp4', mime: 'video/mp4', sizeBytes: 17 * MEGABYTE },
    "a.mp4 is over WhatsApp's 16 MB limit for this kind of file.",
  ],
])('refuses %j', (fields, expectedProblem) => {
  expect(listProblems(fields)).toEqual([expectedProblem]);
});

test('never exceeds the limits, and explains every refusal', () => {
  const sizes = fc.array(fc.integer({ min: 0, max: 2 * MAX_FILE_BYTES }), { maxLength: 15 });
  const property = fc.property(sizes, fc.integer({ min: 0, max: MAX_FILE_COUNT }), (sizeList, currentCount) => {
    const files = sizeList.map((sizeBytes) => createPickedFile({ sizeBytes }));

    const { acceptedFiles, problems } = checkFiles(files, { currentCount });

    expect(currentCount + acceptedFiles.length).toBeLessThanOrEqual(MAX_FILE_COUNT);
    expect(acceptedFiles.filter(({ sizeBytes }) => sizeBytes > MAX_FILE_BYTES)).toEqual([]);
    expect(problems.length > 0).toBe(acceptedFiles.length < files.length);
  });
  fc.assert(property, { seed: 1 });
});
