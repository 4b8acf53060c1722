import { z } from 'zod';
import { MAX_EXCEPTION_DURATION_DAYS } from '../../redux/api/generated/constants';
import { limits } from '../../redux/api/generated/limits';
import { getErrorMessage } from '../../utils/errorMessages';
import { DAY_MS } from '../../utils/time';
import { createTextSchema } from '../../utils/validation';
import { toInstant } from '../../utils/wallClock';
import { BLOCK_USES, formatBlockTimes, parseEndTime } from './blocks';

const END_TIME_ISSUE = { path: ['endTime'], error: 'Must be after the start' };

export function getRosterErrorMessage(error) {
  if (error.code === 'roster_block_overlap') {
    return `This overlaps ${formatBlockTimes(error.details)} on the same day. Change the times, or edit those hours.`;
  }
  return getErrorMessage(error, { roster_limit_reached: "There's no room for more. Remove one first." });
}

/** Parses the form's values into a RosterBlockWrite. */
export const blockSchema = z
  .object({ weekday: z.number(), startTime: z.string(), endTime: z.string().transform(parseEndTime), use: z.string() })
  .refine(({ startTime, endTime }) => endTime > startTime, END_TIME_ISSUE)
  .transform(({ use, ...fields }) => ({ ...fields, ...BLOCK_USES[use].flags }));

export const dayCopySchema = z
  .object({ sourceWeekday: z.number(), targetWeekdays: z.array(z.number()) })
  .refine(({ sourceWeekday, targetWeekdays }) => targetWeekdays.some((weekday) => weekday !== sourceWeekday), {
    path: ['targetWeekdays'],
    error: 'Choose at least one day',
  });

/** Returns a schema that parses the form's wall-clock values in `timeZone` into an AvailabilityExceptionWrite. */
export function createExceptionSchema(kind, timeZone) {
  return z
    .object({
      startDate: z.string(),
      endDate: z.string(),
      isAllDay: z.boolean(),
      startTime: z.string(),
      endTime: z.string(),
      note: createTextSchema(limits.AvailabilityExceptionWrite.note),
    })
    .refine(({ startDate, endDate }) => endDate >= startDate, {
      path: ['endDate'],
      error: "Can't be before the first day",
    })
    .transform(({ startDate, endDate, isAllDay, startTime, endTime, note }) => ({
      kind,
      note,
      start: toInstant(startDate, isAllDay ? '00:00' : startTime, timeZone),
      end: toInstant(endDate, parseEndTime(isAllDay ? '00:00' : endTime), timeZone),
    }))
    .refine(({ start, end }) => end > start, END_TIME_ISSUE)
    .refine(({ start, end }) => Date.parse(end) - Date.parse(start) <= MAX_EXCEPTION_DURATION_DAYS * DAY_MS, {
      path: ['endDate'],
      error: `Add up to ${MAX_EXCEPTION_DURATION_DAYS} days at a time`,
    });
}
