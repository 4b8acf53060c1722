import { formatHours } from '../../../components/sessions/sessionText';

const UNAVAILABILITY_REASONS = {
  notRostered: 'Not on the roster at this time',
  rosteringOnly: 'Rostered, but not available for booking',
  timeOff: 'Has time off',
};

export function isUnavailability(conflict) {
  return conflict.kind in UNAVAILABILITY_REASONS;
}

/** Says why a member or a room is not free, without naming them. */
export function formatConflictReason({ kind, session }, timeZone) {
  if (kind in UNAVAILABILITY_REASONS) {
    return UNAVAILABILITY_REASONS[kind];
  }
  return `${kind === 'roomOverlap' ? 'In use' : 'Busy'} ${formatHours(session, timeZone)} with ${session.title}`;
}
