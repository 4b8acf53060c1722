export const workspace = {
  id: 'workspace-1',
  name: 'Oak Studio',
  timeZone: 'Asia/Singapore',
  country: 'SG',
  aiVoice: '',
  version: 1,
};

export const members = {
  admin: { id: 'member-admin', name: 'Ari Kumar', email: 'ari@test.example', role: 'admin', removedAt: null },
  owner: { id: 'member-owner', name: 'Jo Lim', email: 'jo@test.example', role: 'owner', removedAt: null },
  staff: { id: 'member-staff', name: 'Noor Aziz', email: 'noor@test.example', role: 'staff', removedAt: null },
};

export const createPage = (items, nextCursor = null) => ({ items, nextCursor });

/** The responses that WorkspaceGate needs, for a member with `role`. */
export function createTeamResponses(role) {
  return {
    'GET /workspaces/current': workspace,
    'GET /me': {
      ...members[role],
      theme: 'system',
      calendarSpan: 3,
      calendarAnchor: null,
      mutedNotificationKinds: [],
      isWaitingEmailEnabled: false,
    },
    'GET /members': createPage(Object.values(members)),
  };
}
