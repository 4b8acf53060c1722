import { screen } from '@testing-library/react-native';
import { createPickedFile } from '../../testing/fakeFiles';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { AttachSheet } from './AttachSheet';

const rules = [{ kind: 'document', mimeTypes: ['application/pdf'], maxSizeBytes: 1_000_000 }];

async function renderSheet({ currentCount = 0 } = {}) {
  const handlers = { onPick: jest.fn(), onClose: jest.fn() };
  const result = await renderScreen(
    () => <AttachSheet isVisible platform="instagram" currentCount={currentCount} {...handlers} />,
    {
      responses: { 'GET /file-rules': createPage([{ platform: 'instagram', rules }]) },
    },
  );
  const pressButton = async (name) => result.user.press(await screen.findByRole('button', { name }));
  return { ...result.services, ...handlers, pressButton };
}

test('passes on the picked photos and closes', async () => {
  const { mediaPicker, pressButton, onPick, onClose } = await renderSheet({ currentCount: 7 });
  mediaPicker.pickFromLibrary.mockResolvedValue({ files: [createPickedFile()] });

  await pressButton('Photos and videos');

  expect(mediaPicker.pickFromLibrary).toHaveBeenCalledWith({ mediaType: 'mixed', maxCount: 3 });
  expect(onPick).toHaveBeenCalledWith([createPickedFile()]);
  expect(onClose).toHaveBeenCalled();
});

test('refuses an 11th file without opening a picker', async () => {
  const { mediaPicker, pressButton } = await renderSheet({ currentCount: 10 });

  await pressButton('Photos and videos');

  expect(screen.getByText('You can attach up to 10 files to one message.')).toBeOnTheScreen();
  expect(mediaPicker.pickFromLibrary).not.toHaveBeenCalled();
});

test('keeps the accepted files and explains the one that the platform refuses', async () => {
  const { files, pressButton, onPick } = await renderSheet();
  const pdf = createPickedFile({ name: 'prices.pdf', mime: 'application/pdf' });
  files.pickDocuments.mockResolvedValue([pdf, createPickedFile({ name: 'notes.txt', mime: 'text/plain' })]);

  await pressButton('Files');

  expect(screen.getByText("Instagram doesn't accept notes.txt (TXT).")).toBeOnTheScreen();
  expect(onPick).toHaveBeenCalledWith([pdf]);
});

test('links to the settings when permission is denied', async () => {
  const { mediaPicker, pressButton } = await renderSheet();
  mediaPicker.captureWithCamera.mockResolvedValue({ files: [], errorCode: 'permission' });

  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(screen.getByText("Foyer can't use your camera. Allow it in Settings.")).toBeOnTheScreen();
  expect(mediaPicker.openSettings).toHaveBeenCalled();
});

test('shows no settings link when the camera is cancelled', async () => {
  const { mediaPicker, pressButton } = await renderSheet();
  mediaPicker.captureWithCamera.mockResolvedValue({ files: [] });

  await pressButton('Take a photo');

  expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
});

test('reports a picker that fails', async () => {
  const { files, pressButton } = await renderSheet();
  files.pickDocuments.mockRejectedValue(new Error('copy failed'));

  await pressButton('Files');

  expect(screen.getByText("Couldn't open that file. Try again.")).toBeOnTheScreen();
});
