// Each function draws one frame around the origin, within about 190 units.
import {
  COLORS,
  drawCircle,
  drawFace,
  drawGroup,
  drawHighlight,
  drawLine,
  drawPath,
  drawRectangle,
  drawRepeated,
  drawSmallHeart,
  drawSparkle,
  drawTubes,
  getProgress,
  getSine,
  HEART_PATH,
} from './shapes.mjs';

const { blue, coral, cream, cyan, green, ice, ink, orange, pink, violet, white, yellow } = COLORS;

function drawSun(time) {
  const rays = drawRepeated(10, (index) =>
    drawGroup({ angle: (index + time) * 36 }, drawPath('M-30 -104Q-14 -168 0 -170Q14 -168 30 -104Z', orange)),
  );
  const head = drawCircle(0, 0, 116, yellow) + drawHighlight('M-82 -42Q-68 -74 -38 -86');
  return rays + drawGroup({ angle: 6 * getSine(time) }, head, drawFace(time, { y: 4, scale: 1.2 }));
}

function drawHeart(time) {
  const scale = 1.08 + 0.07 * Math.max(0, getSine(time, 2));
  return [
    drawSmallHeart({ x: -178, y: 62 + 10 * getSine(time), angle: -18, scale: 0.2 }, pink),
    drawSmallHeart({ x: 176, y: 74 - 10 * getSine(time), angle: 16, scale: 0.16 }, violet),
    drawSparkle(time, { x: 172, y: -138 }),
    drawGroup(
      { y: 12, scale },
      drawPath(HEART_PATH, coral),
      drawHighlight('M-114 -48Q-112 -80 -82 -88'),
      drawFace(time, { y: -4, cheekColor: pink }),
    ),
  ].join('');
}

function drawWavingHand(time) {
  const fingers = 'M-62 -150L-84 -238M-20 -160L-28 -276M22 -160L32 -272M60 -145L86 -226M-50 -72L-124 -126';
  const palm = 'M-40 -140H40V-90Q40 -60 0 -60Q-40 -60 -40 -90Z';
  const hand = [
    drawLine(fingers, ink, 58),
    drawLine(palm, ink, 98),
    drawLine(fingers, yellow, 40),
    drawLine(palm, yellow, 80),
    drawFace(time, { y: -108, scale: 0.85 }),
    drawRectangle(-56, -30, 112, 56, 16, violet),
  ];
  return (
    drawLine('M150 -112Q178 -76 176 -32M-176 40Q-168 78 -138 100', cyan, 13) +
    drawGroup({ y: 150, angle: 13 * getSine(time, 2) }, ...hand)
  );
}

function drawDoor(time) {
  // It starts open, because the first frame is shown when motion is reduced.
  const openness = 1 - getProgress(time, 0.45, 0.65) + getProgress(time, 0.75, 1);
  const drawArch = (radius, fill) => drawPath(`M${-radius} 170V-50A${radius} ${radius} 0 0 1 ${radius} -50V170Z`, fill);
  const leaf = drawGroup({ x: 98 }, drawArch(98, cyan), drawCircle(0, -50, 38, ice), drawCircle(64, 56, 11, yellow));
  const sway = 5 * getSine(time);
  const leaves = drawRepeated(3, (index) =>
    drawGroup({ angle: (index - 1) * 32 + sway }, drawPath('M0 0Q-30 -50 0 -88Q30 -50 0 0Z', green)),
  );
  return [
    drawArch(120, cream),
    drawArch(98, yellow),
    drawFace(time, { x: 22, y: 10, scale: 0.9 }),
    drawGroup({ x: -98, scale: 0.8 - 0.58 * openness, scaleY: 1 }, leaf),
    drawGroup({ x: 156, y: 104, scale: 0.9 }, leaves, drawPath('M-36 0H36L26 70H-26Z', coral)),
    drawSparkle(time, { x: -164, y: -104 }),
  ].join('');
}

function drawCake(time) {
  const drawCandle = (index) =>
    drawGroup(
      { x: (index - 1) * 68, y: -92 },
      drawRectangle(-12, 0, 24, 62, 7, [cyan, violet, green][index]),
      drawGroup(
        { y: -10, angle: 10 * getSine(time, 3, index / 3), scaleY: 1 + 0.14 * getSine(time, 4, index / 3) },
        drawPath('M0 -58C26 -28 26 0 0 0C-26 0 -26 -28 0 -58Z', yellow),
      ),
    );
  return [
    drawRepeated(3, drawCandle),
    drawRectangle(-136, -36, 272, 180, 32, cream),
    drawPath(`M-136 8V-4Q-136 -36 -104 -36H104Q136 -36 136 -4V8${'a27.2 22 0 0 1 -54.4 0'.repeat(5)}Z`, pink),
    drawFace(time, { y: 76 }),
    drawRectangle(-164, 132, 328, 26, 13, ice),
    drawSparkle(time, { x: -166, y: -92, color: coral }),
    drawSparkle(time, { x: 168, y: -72, phase: 0.5, color: cyan }),
  ].join('');
}

function drawTeacup(time) {
  const drawSteam = (x, phase) => {
    const bend = 22 * getSine(time, 1, phase);
    return drawTubes(`M${x} -84q${bend} -18 0 -36t0 -36`, ice, 11);
  };
  return [
    drawSteam(-78, 0.25),
    drawSteam(58, 0.7),
    drawSmallHeart({ x: -10, y: -128 + 10 * getSine(time), scale: 0.24 + 0.03 * getSine(time, 2) }, coral),
    drawTubes('M100 -8C186 -22 186 96 86 88', cyan, 20),
    drawPath('M-134 -48H114V36Q114 146 -10 146Q-134 146 -134 36Z', cyan),
    drawRectangle(-144, -60, 268, 30, 15, white),
    drawHighlight('M-110 -4V34'),
    drawFace(time, { x: -10, y: 44, mood: 'calm', scale: 1.1 }),
  ].join('');
}

function drawRainCloud(time) {
  const drawDrop = (index) => {
    const fall = (time * 2 + [0, 0.5, 0.25, 0.75][index]) % 1;
    const drop = drawPath('M0 -26C22 2 20 20 0 20C-20 20 -22 2 0 -26Z', cyan);
    return drawGroup({ x: index * 68 - 102, y: 40 + fall * 150 }, drop);
  };
  const outline = 'M-108 70A66 66 0 0 1 -118 -60A86 86 0 0 1 44 -104A58 58 0 0 1 122 -48A60 60 0 0 1 112 70Z';
  return (
    drawRepeated(4, drawDrop) +
    drawGroup(
      { y: 6 * getSine(time) },
      drawPath(outline, ice),
      drawHighlight('M-88 -72Q-76 -114 -36 -124'),
      drawLine('M-62 -40L-34 -50M62 -40L34 -50', ink, 7),
      drawFace(time, { y: -4, mood: 'sad', scale: 1.1 }),
    )
  );
}

function drawLotus(time) {
  const breath = (1 + getSine(time)) / 2;
  const drawPetal = (angle, color) =>
    drawGroup({ angle }, drawPath('M0 0C-116 -40 -84 -170 0 -230C84 -170 116 -40 0 0Z', color));
  const drawPair = (angle, scale, color) => drawGroup({ scale }, drawPetal(-angle, color), drawPetal(angle, color));
  return [
    drawGroup(
      { y: 138 },
      drawPair(62 + 14 * breath, 0.88, green),
      drawPair(30 + 12 * breath, 1.04, violet),
      drawGroup({ scale: 1.2, scaleY: 1.14 + 0.06 * breath }, drawPetal(0, pink)),
      drawFace(time, { y: -112 - 6 * breath, mood: 'calm', cheekColor: coral, scale: 0.9 }),
    ),
    drawSparkle(time, { x: -128, y: -128, color: cyan }),
    drawSparkle(time, { x: 132, y: -134, phase: 0.5 }),
  ].join('');
}

export const GREETING_STICKERS = [
  { label: 'Good morning', color: cyan, draw: drawSun },
  { label: 'Thank you', color: yellow, draw: drawHeart },
  { label: 'See you soon', color: cyan, draw: drawWavingHand },
  { label: 'Welcome', color: pink, draw: drawDoor },
  { label: 'Happy birthday', color: violet, draw: drawCake },
  { label: 'Get well', color: green, draw: drawTeacup },
  { label: 'So sorry', color: blue, draw: drawRainCloud },
  { label: 'Breathe', color: ice, draw: drawLotus },
];
