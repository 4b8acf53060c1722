import { MINUTES_PER_HOUR } from './geometry';

function compareSegments(first, second) {
  return (
    first.startMinute - second.startMinute ||
    second.endMinute - first.endMinute ||
    first.session.id.localeCompare(second.session.id)
  );
}

function isOverlapping(first, second) {
  return first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}

/** Groups sorted segments that overlap directly or transitively and start within `maxMinutes` of the group. */
function groupOverlapping(segments, maxMinutes = Infinity) {
  const groups = [];
  for (const segment of segments) {
    const group = groups.at(-1);
    if (group && segment.startMinute < Math.min(group.endMinute, group.startMinute + maxMinutes)) {
      group.segments.push(segment);
      group.endMinute = Math.max(group.endMinute, segment.endMinute);
    } else {
      groups.push({ startMinute: segment.startMinute, endMinute: segment.endMinute, segments: [segment] });
    }
  }
  return groups;
}

/** Returns a block for each sorted segment, in the first lane that is free at its start. */
function assignLanes(segments) {
  const laneEndMinutes = [];
  return segments.map(({ session, startMinute, endMinute }) => {
    const freeIndex = laneEndMinutes.findIndex((laneEndMinute) => laneEndMinute <= startMinute);
    const laneIndex = freeIndex === -1 ? laneEndMinutes.length : freeIndex;
    laneEndMinutes[laneIndex] = endMinute;
    return { sessions: [session], startMinute, endMinute, laneIndex };
  });
}

/** Merges the blocks from `lastLaneIndex` onwards into that lane, about one block an hour. */
function collapseLanes(blocks, lastLaneIndex) {
  const excessBlocks = blocks.filter((block) => block.laneIndex >= lastLaneIndex);
  const mergedBlocks = groupOverlapping(excessBlocks, MINUTES_PER_HOUR).map((group, index, groups) => ({
    sessions: group.segments.flatMap((block) => block.sessions),
    startMinute: group.startMinute,
    endMinute: Math.min(group.endMinute, groups[index + 1]?.startMinute ?? Infinity),
    laneIndex: lastLaneIndex,
  }));
  return [...blocks.filter((block) => block.laneIndex < lastLaneIndex), ...mergedBlocks];
}

function layOutGroup(segments, maxLaneCount) {
  const blocks = collapseLanes(assignLanes(segments), maxLaneCount - 1);
  const laneCount = Math.max(...blocks.map((block) => block.laneIndex)) + 1;
  return blocks.map((block) => {
    const laterLaneIndexes = blocks
      .filter((other) => other.laneIndex > block.laneIndex && isOverlapping(block, other))
      .map((other) => other.laneIndex);
    return { ...block, laneCount, laneSpan: Math.min(laneCount, ...laterLaneIndexes) - block.laneIndex };
  });
}

/**
 * Lays the segments of one day side by side, in at most `maxLaneCount` lanes.
 * Returns blocks of `{ sessions, startMinute, endMinute, laneIndex, laneSpan, laneCount }`. A block widens into the
 * free lanes after it, and has several `sessions` where the lanes do not suffice.
 */
export function layOutSegments(segments, maxLaneCount) {
  const sortedSegments = [...segments].sort(compareSegments);
  return groupOverlapping(sortedSegments).flatMap((group) => layOutGroup(group.segments, maxLaneCount));
}
