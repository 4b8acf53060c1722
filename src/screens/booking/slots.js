import { getSessionColor, joinServiceNames } from '../../components/sessions/sessionText';
import { addDaysToDate, toInstant, toWallDate } from '../../utils/wallClock';

/** Returns `session` in the shape of the API's OpenSlot, with its `title`. A slot without `sessionId` is a free time. */
export function toSlot(session) {
  const { id: sessionId, title, serviceIds, start, end, availableSeatCount, staffIds } = session;
  const serviceName = joinServiceNames(session.services);
  const colour = getSessionColor(session);
  return { sessionId, title, serviceIds, serviceName, colour, start, end, availableSeatCount, staffIds };
}

export function getSlotKey(slot) {
  return slot.sessionId ?? `${slot.serviceIds[0]}/${slot.start}`;
}

/** Returns `[date, items]` pairs for `items` that are in start order. */
export function groupByDate(items, timeZone) {
  const groups = [];
  let dayEnd = -Infinity;
  for (const item of items) {
    // Zone lookups are slow on a phone, so each day needs only these two.
    if (Date.parse(item.start) >= dayEnd) {
      const date = toWallDate(item.start, timeZone);
      dayEnd = Date.parse(toInstant(addDaysToDate(date, 1), '00:00', timeZone));
      groups.push([date, []]);
    }
    groups.at(-1)[1].push(item);
  }
  return groups;
}
