import { TEMPLATE_ERROR_MESSAGES } from '../templates/templateText';

export const NOTICE_ERROR_MESSAGES = {
  ...TEMPLATE_ERROR_MESSAGES,
  meta_refused: "WhatsApp wouldn't take the template. Check your account in Meta's WhatsApp Manager.",
};

export const TEMPLATE_STATUS_TAGS = {
  pending: { label: 'In review', tone: 'warning', hint: 'Sending starts once WhatsApp approves the wording.' },
  approved: { label: 'Approved by WhatsApp', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger', hint: "You can ask for another review in Meta's WhatsApp Manager." },
  paused: { label: 'Paused by WhatsApp', tone: 'danger', hint: "See why in Meta's WhatsApp Manager." },
};

const MISSED_NOTICES = {
  cancellation: 'Not told of the cancellation',
  confirmation: 'No confirmation',
  move: 'Not told of the new time',
  reminder: 'No reminder',
};

const UNREACHABLE_REASONS = {
  channelDisconnected: 'WhatsApp is disconnected',
  noPhone: 'no phone number',
  notDelivered: "the message wasn't delivered",
  optedOut: 'opted out of automatic messages',
  templateNotApproved: 'wording not approved',
};

export function describeMissedNotice({ kind, reason }) {
  return `${MISSED_NOTICES[kind]}: ${UNREACHABLE_REASONS[reason]}`;
}
