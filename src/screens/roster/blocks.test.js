import fc from 'fast-check';
import { getHourRange, suggestBlockTimes } from './blocks';

const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;

/** Ordered blocks that do not overlap and leave the last hour of the day free. */
const dayBlocks = fc
  .uniqueArray(fc.integer({ min: 0, max: 22 }))
  .map((hours) =>
    hours
      .sort((first, second) => first - second)
      .map((hour) => ({ startTime: formatHour(hour), endTime: formatHour(hour + 1) })),
  );

test('suggests a working day for a day without blocks', () => {
  expect(suggestBlockTimes([])).toEqual({ startTime: '09:00', endTime: '17:00' });
});

test('suggests a period that overlaps no block', () => {
  fc.assert(
    fc.property(dayBlocks, (blocks) => {
      const { startTime, endTime } = suggestBlockTimes(blocks);

      expect(startTime < endTime).toBe(true);
      expect(blocks.filter((block) => block.startTime < endTime && startTime < block.endTime)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('extends the hour range to early and late blocks', () => {
  const blocks = [
    { startTime: '05:30', endTime: '08:00' },
    { startTime: '20:00', endTime: '21:15' },
  ];

  expect(getHourRange(blocks)).toEqual({ startHour: 5, endHour: 22 });
});
