import { z } from 'zod';
import { joinServiceNames } from '../../../components/sessions/sessionText';
import { MAX_SESSION_DURATION_HOURS } from '../../../redux/api/generated/constants';
import { limits } from '../../../redux/api/generated/limits';
import { HOUR_MS, MINUTE_MS } from '../../../utils/time';
import { createTextSchema } from '../../../utils/validation';
import { addAttendee, NO_ATTENDEE_CHANGES } from './attendeeChanges';
import { formatCountError, parseCount } from './counts';
import { countOccurrences, DEFAULT_REPEAT_VALUES, REPEAT_ERRORS } from './recurrence';

const FIELD_LIMITS = limits.SessionCreate;
const DEFAULT_DURATION_MS = HOUR_MS;
const START_STEP_MS = 30 * MINUTE_MS;
const DEFAULT_GROUP_CAPACITY = 10;

export function parseCapacity(text) {
  return parseCount(text, FIELD_LIMITS.capacity);
}

function getDurationMs({ start, end }) {
  return Date.parse(end) - Date.parse(start);
}

function addMilliseconds(instant, durationMs) {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

export function findPeriodError(period) {
  const durationMs = getDurationMs(period);
  if (durationMs <= 0) {
    return 'The end must be after the start';
  }
  const isTooLong = durationMs > MAX_SESSION_DURATION_HOURS * HOUR_MS;
  return isTooLong ? `A session can last up to ${MAX_SESSION_DURATION_HOURS} hours` : undefined;
}

export function createSessionSchema(timeZone) {
  const { serviceIds, staffIds } = FIELD_LIMITS;
  return z
    .looseObject({
      title: createTextSchema(FIELD_LIMITS.title, 'Enter a title'),
      serviceIds: z
        .array(z.string())
        .min(serviceIds.minItems, 'Choose at least one service')
        .max(serviceIds.maxItems, `Choose up to ${serviceIds.maxItems} services`),
      staffIds: z.array(z.string()).max(staffIds.maxItems, `Choose up to ${staffIds.maxItems} people`),
      location: createTextSchema(FIELD_LIMITS.location),
      capacity: z.string().refine((text) => parseCapacity(text) > 0, formatCountError(FIELD_LIMITS.capacity)),
      notes: createTextSchema(FIELD_LIMITS.notes),
    })
    .superRefine((values, context) => {
      const addError = (name, message) => context.addIssue({ code: 'custom', path: [name], message });
      const periodError = findPeriodError(values);
      if (periodError) {
        addError('end', periodError);
      }
      if (Number.isNaN(countOccurrences(values, timeZone))) {
        addError(...REPEAT_ERRORS[values.repeatMode]);
      }
    });
}

/** The form values of a new session. A session for one `customer` starts with one seat, so it is not offered. */
export function getNewSessionValues({ start: requestedStart, staffId, customer }) {
  const startTime = Date.parse(requestedStart) || Math.ceil(Date.now() / START_STEP_MS) * START_STEP_MS;
  const start = new Date(startTime).toISOString();
  return {
    title: '',
    serviceIds: [],
    start,
    end: addMilliseconds(start, DEFAULT_DURATION_MS),
    staffIds: staffId ? [staffId] : [],
    location: '',
    capacity: String(customer ? 1 : DEFAULT_GROUP_CAPACITY),
    notes: '',
    attendeeChanges: customer ? addAttendee(NO_ATTENDEE_CHANGES, customer) : NO_ATTENDEE_CHANGES,
    ...DEFAULT_REPEAT_VALUES,
  };
}

export function getSessionValues(session) {
  const { title, serviceIds, staffIds, location, notes, version } = session;
  return {
    title,
    serviceIds,
    start: new Date(session.start).toISOString(),
    end: new Date(session.end).toISOString(),
    staffIds,
    location,
    capacity: String(session.capacity),
    notes,
    attendeeChanges: NO_ATTENDEE_CHANGES,
    version,
    ...DEFAULT_REPEAT_VALUES,
  };
}

export function toSessionFields({ title, serviceIds, start, end, staffIds, location, capacity, notes }) {
  return { title, serviceIds, start, end, staffIds, location, capacity: Number(capacity), notes };
}

/** Returns the values that change with a new `start`, which keeps the duration. */
export function getStartChanges(values, start) {
  const durationMs = findPeriodError(values) ? DEFAULT_DURATION_MS : getDurationMs(values);
  return { start, end: addMilliseconds(start, durationMs) };
}

function getServiceDefaults(serviceIds, services) {
  const selectedServices = serviceIds.flatMap((serviceId) => services.find(({ id }) => id === serviceId) ?? []);
  const longestMinutes = Math.max(0, ...selectedServices.map((service) => service.durationMin));
  return {
    title: joinServiceNames(selectedServices).slice(0, FIELD_LIMITS.title.maxLength),
    durationMs: longestMinutes * MINUTE_MS || DEFAULT_DURATION_MS,
  };
}

/** Returns the values that change with new `serviceIds`. The title and the end follow unless the user has set them. */
export function getServiceChanges(values, serviceIds, services) {
  const previous = getServiceDefaults(values.serviceIds, services);
  const next = getServiceDefaults(serviceIds, services);
  return {
    serviceIds,
    title: ['', previous.title].includes(values.title) ? next.title : values.title,
    end: getDurationMs(values) === previous.durationMs ? addMilliseconds(values.start, next.durationMs) : values.end,
  };
}
