const { existsSync } = require('node:fs');
const path = require('node:path');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The stack uses this port and the next three. */
const API_PORT = Number(process.env.E2E_PORT ?? 8100);
const PREVIEW_PORT = API_PORT + 3;

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  STAND_INS_URL: `http://127.0.0.1:${API_PORT + 1}`,
  PREVIEW_PORT,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  findChromium,
};
