import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../testing/fakeApi';
import { createPickedFile } from '../../testing/fakeFiles';
import { renderScreen } from '../../testing/renderScreen';
import { StickerSheet } from './StickerSheet';

const bundledSticker = { id: null, name: 'Thank you', url: 'http://api.test/thank-you.gif', isRemovable: false };
const uploadedSticker = { id: 'sticker-1', name: 'Wave', url: 'http://api.test/1.gif', isRemovable: true };

async function renderSheet({ responses, pickedFile } = {}) {
  const onSelect = jest.fn();
  const { api, services, user } = await renderScreen(
    () => <StickerSheet isVisible onClose={jest.fn()} onSelect={onSelect} />,
    {
      responses: {
        'GET /stickers': { items: [uploadedSticker, bundledSticker], maxUploadBytes: 8 * 1024 * 1024 },
        ...responses,
      },
    },
  );
  services.mediaPicker.pickFromLibrary.mockResolvedValue({ files: [createPickedFile(pickedFile)] });
  return { api, onSelect, pressButton: async (name) => user.press(await screen.findByRole('button', { name })) };
}

test('selects a sticker by its URL', async () => {
  const { onSelect, pressButton } = await renderSheet();

  await pressButton('Thank you sticker');

  expect(onSelect).toHaveBeenCalledWith(bundledSticker.url);
});

test('refuses an oversized image before upload', async () => {
  const { api, pressButton } = await renderSheet({ pickedFile: { sizeBytes: 9_000_000 } });

  await pressButton('Add your own');

  expect(screen.getByText('A sticker can be up to 8 MB.')).toBeOnTheScreen();
  expect(api.listRequests('POST /stickers')).toEqual([]);
});

test("explains the server's refusal of an upload", async () => {
  const { pressButton } = await renderSheet({
    responses: { 'POST /stickers': createErrorResponse(422, 'file_unreadable') },
  });

  await pressButton('Add your own');

  expect(await screen.findByText('Choose a GIF, PNG, JPEG or WebP image.')).toBeOnTheScreen();
});

test('removes an uploaded sticker after confirmation', async () => {
  const { api, pressButton } = await renderSheet({ responses: { 'DELETE /stickers/sticker-1': null } });

  await pressButton('Edit');
  await pressButton('Remove Wave');
  await pressButton('Remove');

  expect(api.listRequests('DELETE /stickers/sticker-1')).toHaveLength(1);
});
