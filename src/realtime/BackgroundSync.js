import { useMemberTheme } from '../hooks/useMemberTheme';
import { useInboxSync } from './useInboxSync';
import { useResourceChanges } from './useResourceChanges';

/** Runs the hooks that must stay active on every screen of a workspace. */
export function BackgroundSync() {
  useResourceChanges();
  useInboxSync();
  useMemberTheme();
  return null;
}
