import { createContext, use, useMemo } from 'react';

export const WorkspaceContext = createContext(null);
export const CurrentMemberContext = createContext(null);
export const MembersContext = createContext(null);

/** @returns {import('../redux/api/generated/schema').components['schemas']['WorkspaceRead']} */
export function useWorkspace() {
  return use(WorkspaceContext);
}

/** @returns {import('../redux/api/generated/schema').components['schemas']['CurrentMemberRead']} */
export function useCurrentMember() {
  return use(CurrentMemberContext);
}

/** True for owners and admins. */
export function useIsAdmin() {
  return useCurrentMember().role !== 'staff';
}

/** Returns the current team, ordered by name. */
export function useMembers() {
  const members = use(MembersContext);
  return useMemo(() => members.filter((member) => !member.removedAt), [members]);
}

/** Finds a current or removed member; undefined for a null `memberId`. */
export function useMember(memberId) {
  return use(MembersContext).find((member) => member.id === memberId);
}
