import { toWallDate } from '../utils/wallClock';
import { useCurrentTime } from './useCurrentTime';
import { useWorkspace } from './useWorkspace';

/** Returns the current wall-clock date of the workspace. */
export function useToday() {
  return toWallDate(useCurrentTime(), useWorkspace().timeZone);
}
