import { formatInZone } from '../../utils/time';

const TOKEN_PROBLEM = {
  message: "Meta no longer accepts Foyer's access. Replies can't be sent until it's reconnected.",
};
const PROBLEMS_BY_REASON = {
  access_removed: { message: "Foyer's access was removed at Meta. Messages won't come or go until it's reconnected." },
  account_deleted: { message: 'This account was deleted at Meta. Reconnect to add the number to another one.' },
  account_disabled: {
    message:
      "Meta has disabled this account. Ask for a review in Meta's Business Support Home. It works again here once Meta restores it.",
    canReconnect: false,
  },
  number_offboarded: {
    message:
      "This number was moved to another phone or registered again. Messages won't come or go until it's reconnected.",
  },
};

export function needsAttention({ status, accessEndsAt }) {
  return status === 'error' || Boolean(accessEndsAt);
}

/** Returns the `message` and `tone` of a connection's problem, and whether reconnecting solves it. Null if it has none. */
export function describeProblem(connection, timeZone) {
  if (!needsAttention(connection)) {
    return null;
  }
  if (connection.status === 'error') {
    return { tone: 'danger', canReconnect: true, ...(PROBLEMS_BY_REASON[connection.errorReason] ?? TOKEN_PROBLEM) };
  }
  const endDate = formatInZone(connection.accessEndsAt, timeZone, 'd MMMM');
  return { tone: 'warning', canReconnect: true, message: `Foyer's access ends on ${endDate}. Reconnect before then.` };
}
