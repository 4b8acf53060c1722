import { toWallDate } from '../../utils/wallClock';
import { getSessionColor, joinServiceNames } from '../schedule/sessionText';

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
  const itemsByDate = new Map();
  for (const item of items) {
    const date = toWallDate(item.start, timeZone);
    itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
  }
  return [...itemsByDate];
}
