import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { toWallDate } from '../../../utils/wallClock';

/** Returns the current wall-clock date of the workspace. */
export function useToday() {
  return toWallDate(useCurrentTime(), useWorkspace().timeZone);
}
