// SVG fragments shared by the stickers. `time` runs from 0 to 1 over one loop.

export const COLORS = {
  ink: '#14263B',
  white: '#FFFFFF',
  cream: '#FFF4DC',
  cyan: '#2FD4EE',
  ice: '#D3F4FB',
  yellow: '#FFD23F',
  orange: '#FFA235',
  coral: '#FF6B7A',
  pink: '#FFA6C9',
  blush: '#FF8FA3',
  violet: '#B3A4FF',
  green: '#5BDB8A',
  blue: '#7DB4FF',
};

export const getSine = (time, cycleCount = 1, phase = 0) => Math.sin(2 * Math.PI * (time * cycleCount + phase));

/** Eases from 0 to 1 between the times `start` and `end`. */
export function getProgress(time, start, end) {
  const fraction = Math.min(Math.max((time - start) / (end - start), 0), 1);
  return fraction * fraction * (3 - 2 * fraction);
}

export const drawRepeated = (count, drawItem) => Array.from({ length: count }, (_, index) => drawItem(index)).join('');

export function drawGroup({ x = 0, y = 0, angle = 0, scale = 1, scaleY = scale }, ...children) {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale} ${scaleY})">${children.join('')}</g>`;
}

export const drawPath = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
export const drawFill = (path, fill) => `<path d="${path}" fill="${fill}" stroke="none"/>`;
export const drawCircle = (x, y, radius, fill) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export function drawRectangle(x, y, width, height, radius, fill) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawLine(path, color = COLORS.ink, width = 9) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

/** Draws thick lines that share one outline. */
export function drawTubes(paths, color, width) {
  return drawLine(paths, COLORS.ink, width + 18) + drawLine(paths, color, width);
}

export const drawHighlight = (path) => drawLine(path, COLORS.white, 10);

const MOUTHS = {
  happy:
    drawFill('M-19 10H19A19 22 0 0 1 -19 10Z', COLORS.ink) + drawFill('M-10 26Q0 17 10 26Q0 33 -10 26Z', COLORS.blush),
  calm: drawLine('M-13 14Q0 26 13 14', COLORS.ink, 7),
  sad: drawLine('M-13 25Q0 12 13 25', COLORS.ink, 7),
};

/** `mood` is happy, calm or sad. Open eyes blink once per loop. */
export function drawFace(time, { mood = 'happy', cheekColor = COLORS.blush, ...transform } = {}) {
  const isBlinking = time >= 0.75 && time < 0.85;
  const closedEye = drawLine(mood === 'happy' ? 'M-12 4Q0 -10 12 4' : 'M-12 -2Q0 10 12 -2', COLORS.ink, 7);
  const openEye = `<g stroke="none"><ellipse rx="11" ry="14" fill="${COLORS.ink}"/>${drawCircle(-3, -5, 4, COLORS.white)}</g>`;
  const features = [-1, 1].map(
    (side) =>
      drawGroup({ x: side * 40, y: -4 }, isBlinking || mood === 'calm' ? closedEye : openEye) +
      `<ellipse cx="${side * 60}" cy="20" rx="14" ry="9" fill="${cheekColor}" stroke="none"/>`,
  );
  return drawGroup(transform, ...features, MOUTHS[mood]);
}

export const HEART_PATH =
  'M0 120C-70 74 -142 26 -142 -44C-142 -122 -36 -146 0 -66C36 -146 142 -122 142 -44C142 26 70 74 0 120Z';

export function drawSmallHeart(transform, color) {
  return drawGroup(transform, `<path d="${HEART_PATH}" fill="${color}" stroke-width="38"/>`);
}

export function drawSparkle(time, { x, y, phase = 0, color = COLORS.yellow }) {
  const star = `<path d="M0 -28Q5 -5 28 0Q5 5 0 28Q-5 5 -28 0Q-5 -5 0 -28Z" fill="${color}" stroke-width="6"/>`;
  return drawGroup({ x, y, scale: 0.85 + 0.3 * getSine(time, 2, phase) }, star);
}

/** Filter steps that fill every pixel whose blurred alpha exceeds `threshold`. */
function drawBorder(threshold, color, name) {
  return `<feFlood flood-color="${color}" result="color"/>
    <feComponentTransfer in="blurred" result="mask">
      <feFuncA type="linear" slope="60" intercept="${-60 * threshold}"/>
    </feComponentTransfer>
    <feComposite in="color" in2="mask" operator="in" result="${name}"/>`;
}

/** Returns the SVG of one frame: `artwork` above its label, inside a white die-cut border. */
export function drawSticker({ label, labelWidthEm, color, artwork, tilt }) {
  const fontSize = Math.min(72, 396 / labelWidthEm);
  const width = labelWidthEm * fontSize + 50;
  const banner = drawGroup(
    { x: 256, y: 418, angle: tilt },
    drawRectangle(-width / 2, -40, width, 96, 40, COLORS.ink),
    drawRectangle(-width / 2, -48, width, 94, 40, color),
    `<text y="${fontSize * 0.34}" font-size="${fontSize}" fill="${COLORS.ink}" stroke="none">${label}</text>`,
  );
  return `<svg width="512" height="512" stroke="${COLORS.ink}" stroke-width="9" stroke-linecap="round"
    stroke-linejoin="round" font-family="Inter" text-anchor="middle" letter-spacing="-2">
    <filter id="border" filterUnits="userSpaceOnUse" x="0" y="0" width="512" height="512">
      <feGaussianBlur in="SourceAlpha" stdDeviation="9" result="blurred"/>
      ${drawBorder(0.03, '#D5DFE8', 'edge')}${drawBorder(0.06, COLORS.white, 'paper')}
      <feMerge><feMergeNode in="edge"/><feMergeNode in="paper"/><feMergeNode in="SourceGraphic"/></feMerge>
    </filter>
    <g filter="url(#border)">${drawGroup({ x: 256, y: 218 }, artwork)}${banner}</g>
  </svg>`;
}
