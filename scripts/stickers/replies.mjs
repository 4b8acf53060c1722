// Each function draws one frame around the origin, within about 190 units.
import {
  COLORS,
  drawCircle,
  drawFace,
  drawFill,
  drawGroup,
  drawHighlight,
  drawLine,
  drawPath,
  drawRectangle,
  drawRepeated,
  drawSparkle,
  drawTubes,
  getProgress,
  getSine,
} from './shapes.mjs';

const { blue, coral, cream, cyan, green, ice, ink, orange, pink, violet, white, yellow } = COLORS;

function drawCalendar(time) {
  const pulse = getProgress(time, 0.1, 0.25) - getProgress(time, 0.25, 0.5);
  const page = [
    drawRectangle(-140, -128, 264, 262, 38, cream),
    drawPath('M-140 -54V-90Q-140 -128 -102 -128H86Q124 -128 124 -90V-54Z', coral),
    drawTubes('M-76 -156V-108M60 -156V-108', white, 14),
    drawFace(time, { x: -16, y: 18, scale: 1.15 }),
  ];
  return [
    drawGroup({ y: 8 - 12 * pulse, angle: -4 + 3 * getSine(time) }, ...page),
    drawGroup(
      { x: 126, y: 88, scale: 1 + 0.22 * pulse, angle: -14 * pulse },
      drawCircle(0, 0, 58, green),
      drawLine('M-26 2L-7 22L27 -20', white, 17),
    ),
    drawSparkle(time, { x: 174, y: -70 }),
  ].join('');
}

function drawTrophy(time) {
  const trophy = [
    drawTubes('M-90 -262H-148Q-152 -176 -70 -168M90 -262H148Q152 -176 70 -168', orange, 17),
    drawPath('M-20 -120H20L34 -50H-34Z', orange),
    drawPath('M-102 -296H102V-216Q102 -108 0 -108Q-102 -108 -102 -216Z', yellow),
    drawRectangle(-116, -312, 232, 30, 15, orange),
    drawHighlight('M-78 -258V-232'),
    drawFace(time, { y: -208 }),
    drawRectangle(-80, -58, 160, 70, 16, violet),
  ];
  return [
    drawGroup({ y: 158, angle: 5 * getSine(time) }, ...trophy),
    drawSparkle(time, { x: -148, y: 72, color: cyan }),
    drawSparkle(time, { x: 150, y: 58, phase: 0.5, color: pink }),
  ].join('');
}

function drawHourglass(time) {
  const level = getProgress(time, 0, 0.7);
  const glass = 'M-84 -122H84Q88 -40 18 0Q88 40 84 122H-84Q-88 40 -18 0Q-88 -40 -84 -122Z';
  // After the half turn, the lower sand is where the upper sand began.
  const sand = `M-90 0v${-88 * (1 - level)}h180V0ZM-90 ${122 - 88 * level}h180V124h-180ZM-5 0h10V122h-10Z`;
  return [
    drawGroup(
      { angle: 180 * getProgress(time, 0.7, 1) },
      drawFill(glass, ice),
      `<clipPath id="glass"><path d="${glass}"/></clipPath><g clip-path="url(#glass)">${drawFill(sand, orange)}</g>`,
      drawLine(glass),
      drawRectangle(-108, -150, 216, 34, 17, violet),
      drawRectangle(-108, 116, 216, 34, 17, violet),
    ),
    drawSparkle(time, { x: -160, y: -30 }),
    drawSparkle(time, { x: 160, y: 30, phase: 0.5, color: cyan }),
  ].join('');
}

function drawAlarmClock(time) {
  const shake = time < 0.6 ? getSine(time, 5) : 0;
  const drawBell = (angle) => drawGroup({ angle }, drawPath('M-52 -130A52 48 0 0 1 52 -130Z', yellow));
  const ticks = drawRepeated(4, (index) => drawGroup({ angle: index * 90 }, drawLine('M0 -84V-74', ink, 7)));
  return drawGroup(
    { y: 22, angle: 7 * shake },
    drawTubes('M-70 96L-94 134M70 96L94 134M0 -120V-150M-14 -152H14', ice, 11),
    drawBell(-38),
    drawBell(38),
    drawCircle(0, 0, 128, coral),
    drawCircle(0, 0, 100, cream),
    ticks,
    drawLine('M-28 -46L0 -22L36 -58', ink, 9),
    drawFace(time, { y: 22, scale: 0.95 }),
    drawLine('M-168 -62Q-182 -26 -174 8M168 -62Q182 -26 174 8', cyan, 13),
  );
}

function drawWeightlifter(time) {
  const lift = (1 + getSine(time)) / 2;
  const barY = -74 - 46 * lift;
  const drawSide = (scale) =>
    drawGroup(
      { scale, scaleY: 1 },
      drawRectangle(158, barY - 34, 32, 68, 12, pink),
      drawRectangle(126, barY - 52, 38, 104, 14, coral),
      drawTubes(`M70 60Q${140 - 34 * lift} 10 88 ${barY}`, cyan, 24),
    );
  return [
    drawTubes(`M-130 ${barY}H130`, ice, 12),
    drawSide(-1),
    drawSide(1),
    drawGroup(
      { y: 170, scale: 1.04 - 0.05 * lift, scaleY: 0.95 + 0.08 * lift },
      drawPath('M-98 0V-104A98 98 0 0 1 98 -104V0Z', cyan),
      drawPath('M-82 -164Q0 -180 82 -164L96 -134Q0 -150 -96 -134Z', violet),
      drawFace(time, { y: -92 }),
    ),
  ].join('');
}

function drawThumbsUp(time) {
  const bounce = Math.max(0, getSine(time, 2));
  const hand = [
    drawPath('M-84 -16Q-34 -52 -26 -128Q-20 -164 14 -154Q58 -136 30 -38H90V132H-20Q-60 132 -84 112Z', yellow),
    drawRepeated(4, (index) => drawRectangle(46, index * 43 - 40, [92, 100, 92, 76][index], 43, 21, yellow)),
    drawRectangle(-146, -32, 66, 166, 18, blue),
    drawFace(time, { x: -16, y: 44, scale: 0.66 }),
  ];
  return [
    drawGroup({ y: 12 - 14 * bounce, angle: -8 * bounce }, ...hand),
    drawSparkle(time, { x: 122, y: -112, color: pink }),
    drawSparkle(time, { x: -122, y: -104, phase: 0.5, color: cyan }),
  ].join('');
}

export const REPLY_STICKERS = [
  { label: 'Booked', color: cyan, draw: drawCalendar },
  { label: 'Well done', color: green, draw: drawTrophy },
  { label: 'One moment', color: yellow, draw: drawHourglass },
  { label: 'Reminder', color: violet, draw: drawAlarmClock },
  { label: 'Keep going', color: orange, draw: drawWeightlifter },
  { label: 'Got it', color: green, draw: drawThumbsUp },
];
