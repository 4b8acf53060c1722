import { getButton } from './actions';
import { standIns } from './api';

const ACCOUNTS_PATH = '/meta/control/accounts';

/** Creates a simulator account. Resolves to `{ platform, externalAccountId, businessAccountId, accessToken }`. */
export function createMetaAccount(platform, fields = {}) {
  return standIns.post(ACCOUNTS_PATH, { platform, ...fields });
}

/** Connects a new simulator account to the owner's workspace. Resolves to the connection. */
export async function connectChannel(owner, platform = 'whatsapp') {
  return owner.api.post('/connections', await createMetaAccount(platform));
}

function getAccountPath(channel, resource) {
  return `${ACCOUNTS_PATH}/${channel.externalAccountId}/${resource}`;
}

/**
 * Sends `{ text, name, phone, senderId, secondsAgo, media }` as a customer and resolves to `{ id, senderId }`.
 * One name is one sender. `media` is `{}` for a generated photo, or `{ content (base64), mimeType, filename }`.
 */
export function receiveMessage(channel, message) {
  return standIns.post(getAccountPath(channel, 'messages'), message);
}

/** Resolves to one `{ id, recipientId, type, text, media, request }` per accepted call, oldest first. */
export function listSentMessages(channel) {
  return standIns.get(getAccountPath(channel, 'sent-messages'));
}

export function markRead(channel, { senderId } = {}) {
  return standIns.post(getAccountPath(channel, 'reads'), { senderId });
}

/** `fault` is `{ kind, operation, callNumber, count, code, subcode }`; docs/meta.md lists the kinds. */
export function injectFault(channel, fault) {
  return standIns.post(getAccountPath(channel, 'faults'), fault);
}

/** Ends the review of the account's pending templates with `status`. */
export function reviewTemplates(channel, status = 'APPROVED') {
  return standIns.post(getAccountPath(channel, 'template-reviews'), { status });
}

/** Starts Meta's login from the Connect screen, and shares `accounts` in the simulator's dialog. */
export async function shareAccounts(page, accounts) {
  const [dialog] = await Promise.all([page.waitForEvent('popup'), getButton(page, 'Continue with Meta').click()]);
  for (const { externalAccountId } of accounts) {
    await dialog.getByLabel(externalAccountId).check();
  }
  await Promise.all([dialog.waitForEvent('close'), getButton(dialog, 'Continue').dispatchEvent('click')]);
}
