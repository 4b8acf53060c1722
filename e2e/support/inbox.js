import { getButton } from './actions';

const SWIPE_DISTANCE = 160;

export function getConversationRow(page, name) {
  return getButton(page, new RegExp(`^${name}, (WhatsApp|Instagram|Messenger)`));
}

/** Drags `row` to the left. The swipe completes when the caller releases the mouse button. */
export async function startSwipe(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  const startX = x + width - 40;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - SWIPE_DISTANCE, y + height / 2, { steps: 8 });
}
