// Renders the bundled stickers in Chromium and writes them to server/app/assets/stickers.
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import playwrightConfig from '../../playwright.config.js';
import { getPythonPath, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../serverEnvironment.mjs';
import { GREETING_STICKERS } from './greetings.mjs';
import { REPLY_STICKERS } from './replies.mjs';
import { drawRepeated, drawSticker } from './shapes.mjs';

const FRAME_COUNT = 20;
const FRAME_SIDE_PIXELS = 512;
const FONT_PATH = path.join(ROOT_DIRECTORY, 'node_modules/@expo-google-fonts/inter/900Black/Inter_900Black.ttf');

const browser = await chromium.launch(playwrightConfig.use.launchOptions);
const page = await browser.newPage({ viewport: { width: FRAME_SIDE_PIXELS, height: FRAME_SIDE_PIXELS * FRAME_COUNT } });
const style = `<style>
  @font-face { font-family: Inter; src: url(data:font/ttf;base64,${await readFile(FONT_PATH, 'base64')}); }
  body { display: grid; margin: 0; }
</style>`;

for (const [index, { label, color, draw }] of [...GREETING_STICKERS, ...REPLY_STICKERS].entries()) {
  await page.setContent(`${style}<span style="font: 100px Inter; width: max-content">${label}</span>`);
  const labelWidthEm = (await page.locator('span').boundingBox()).width / 100;
  const frames = drawRepeated(FRAME_COUNT, (frameIndex) =>
    drawSticker({ label, labelWidthEm, color, artwork: draw(frameIndex / FRAME_COUNT), tilt: index % 2 ? -3 : 3 }),
  );
  await page.setContent(style + frames);
  const input = await page.screenshot({ omitBackground: true, timeout: 0 });
  const key = label.toLowerCase().replaceAll(' ', '-');
  execFileSync(getPythonPath(), ['-m', 'dev.encode_sticker', key], { cwd: SERVER_DIRECTORY, input });
}
await browser.close();
