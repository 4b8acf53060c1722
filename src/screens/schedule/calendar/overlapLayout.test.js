import fc from 'fast-check';
import { layOutSegments } from './overlapLayout';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };

function createSegments(ranges) {
  return ranges.map(([startMinute, endMinute], index) => ({ session: { id: `s${index}` }, startMinute, endMinute }));
}

const segmentsArbitrary = fc
  .array(fc.tuple(fc.integer({ min: 0, max: 600 }), fc.integer({ min: 20, max: 240 })), { maxLength: 25, size: 'max' })
  .map((pairs) => createSegments(pairs.map(([start, duration]) => [start, start + duration])));

function checkProperty(assertLayout) {
  const property = fc.property(segmentsArbitrary, fc.integer({ min: 2, max: 8 }), (segments, maxLaneCount) => {
    assertLayout(layOutSegments(segments, maxLaneCount), segments, maxLaneCount);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

function isCovering(first, second) {
  const overlapsInTime = first.startMinute < second.endMinute && second.startMinute < first.endMinute;
  const overlapsInLanes =
    first.laneIndex < second.laneIndex + second.laneSpan && second.laneIndex < first.laneIndex + first.laneSpan;
  return overlapsInTime && (overlapsInLanes || first.laneCount !== second.laneCount);
}

test('gives consecutive sessions the whole column', () => {
  const blocks = layOutSegments(
    createSegments([
      [0, 60],
      [60, 120],
    ]),
    4,
  );

  expect(blocks.map((block) => block.laneCount)).toEqual([1, 1]);
});

test('lays overlapping sessions side by side', () => {
  const blocks = layOutSegments(
    createSegments([
      [0, 90],
      [30, 90],
    ]),
    4,
  );

  expect(blocks).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
  ]);
});

test('widens a session into the lanes that are free beside it', () => {
  const blocks = layOutSegments(
    createSegments([
      [0, 180],
      [0, 60],
      [0, 60],
      [90, 150],
    ]),
    4,
  );

  expect(blocks.at(-1)).toMatchObject({ laneIndex: 1, laneSpan: 2, laneCount: 3 });
});

test('merges the sessions that exceed the lane limit into one block', () => {
  const blocks = layOutSegments(createSegments(Array(5).fill([0, 60])), 2);

  expect(blocks.map((block) => block.sessions.length)).toEqual([1, 4]);
});

test('puts every session in exactly one block', () => {
  checkProperty((blocks, segments) => {
    const sessionIds = blocks.flatMap((block) => block.sessions.map((session) => session.id));
    expect(sessionIds.sort()).toEqual(segments.map((segment) => segment.session.id).sort());
  });
});

test('never covers one block with another', () => {
  checkProperty((blocks) => {
    const coveredBlocks = blocks.filter((block) => blocks.some((other) => other !== block && isCovering(block, other)));
    expect(coveredBlocks).toEqual([]);
  });
});

test('keeps every block inside the column and the lane limit', () => {
  checkProperty((blocks, _segments, maxLaneCount) => {
    const invalidBlocks = blocks.filter(
      ({ laneIndex, laneSpan, laneCount }) =>
        laneSpan < 1 || laneIndex + laneSpan > laneCount || laneCount > maxLaneCount,
    );
    expect(invalidBlocks).toEqual([]);
  });
});

test('does not depend on the order of the sessions', () => {
  checkProperty((blocks, segments, maxLaneCount) => {
    expect(layOutSegments([...segments].reverse(), maxLaneCount)).toEqual(blocks);
  });
});
