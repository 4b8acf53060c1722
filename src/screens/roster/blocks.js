import { formatWallTime } from '../../utils/wallClock';

export const BLOCK_USES = {
  booking: {
    label: 'Available for booking',
    description: 'Can take sessions with customers',
    flags: { forBooking: true, forRostering: false },
  },
  rostering: {
    label: 'Available for rostering',
    description: 'Can work shifts, but not sessions',
    flags: { forBooking: false, forRostering: true },
  },
  both: { label: 'Both', description: 'Can take sessions and shifts', flags: { forBooking: true, forRostering: true } },
};

const DEFAULT_HOUR_RANGE = { startHour: 7, endHour: 19 };
export const DEFAULT_TIMES = { startTime: '09:00', endTime: '17:00' };
const END_OF_DAY = '24:00';

export function getBlockUse({ forBooking, forRostering }) {
  if (forBooking && forRostering) {
    return 'both';
  }
  return forBooking ? 'booking' : 'rostering';
}

export function describeBlockUse(block) {
  const use = getBlockUse(block);
  return use === 'both' ? 'Available for booking and rostering' : BLOCK_USES[use].label;
}

export function formatBlockTimes({ startTime, endTime }) {
  return `${formatWallTime(startTime)} – ${formatWallTime(endTime)}`;
}

export function listDayBlocks(blocks, weekday) {
  return blocks.filter((block) => block.weekday === weekday);
}

/** 9.5 for "09:30". */
export function toHours(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours + minutes / 60;
}

/** A time picker has no 24:00, so an end of 00:00 means the end of the day. */
export function parseEndTime(pickerTime) {
  return pickerTime === '00:00' ? END_OF_DAY : pickerTime;
}

function toPickerTime(time) {
  return time === END_OF_DAY ? '00:00' : time;
}

/** Returns the whole hours that the grid covers: the working day, extended to hold `blocks`. */
export function getHourRange(blocks) {
  return {
    startHour: Math.min(DEFAULT_HOUR_RANGE.startHour, ...blocks.map((block) => Math.floor(toHours(block.startTime)))),
    endHour: Math.max(DEFAULT_HOUR_RANGE.endHour, ...blocks.map((block) => Math.ceil(toHours(block.endTime)))),
  };
}

/** Returns the first free period from 9:00 on, for a new block. `dayBlocks` is in time order. */
export function suggestBlockTimes(dayBlocks) {
  let { startTime } = DEFAULT_TIMES;
  for (const block of dayBlocks) {
    if (block.startTime > startTime) {
      return { startTime, endTime: block.startTime };
    }
    startTime = block.endTime > startTime ? block.endTime : startTime;
  }
  if (startTime === END_OF_DAY) {
    return DEFAULT_TIMES;
  }
  const endTime = [DEFAULT_TIMES.endTime, '21:00', END_OF_DAY].find((time) => time > startTime);
  return { startTime, endTime };
}

/** Without `block`, returns the values of a new one on `weekday`. */
export function getBlockFormValues({ block, weekday, blocks }) {
  const { startTime, endTime } = block ?? suggestBlockTimes(listDayBlocks(blocks, weekday));
  return { weekday, startTime, endTime: toPickerTime(endTime), use: block ? getBlockUse(block) : 'both' };
}
