import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { getButton } from './actions';

export const PDF_FILE = {
  name: 'Price list.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

export function createPhoto(name) {
  return { name, mimeType: 'image/png', buffer: readFileSync('assets/icon.png') };
}

/** Presses the button that opens a file picker, and picks `files`. */
export async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, buttonName).click()]);
  await chooser.setFiles(files);
}

export function expectImageLoaded(container) {
  return expect
    .poll(() =>
      container
        .locator('img')
        .first()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
}
