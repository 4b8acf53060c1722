import { standIns } from './api';
import { receiveConversation } from './conversations';
import { createMondaySession } from './schedule';

/** Books new `customers` into a new session, and sends its notices without their delay. Resolves to the session. */
export async function bookAndSendNotices(owner, customers) {
  const records = await Promise.all(customers.map((customer) => owner.api.post('/customers', customer)));
  const bookings = records.map(({ id }) => ({ customerId: id }));
  const session = await createMondaySession(owner, { capacity: 10, bookings });
  await standIns.post(`/notices/${owner.workspaceId}/due`);
  return session;
}

/** Receives STOP from a new customer. Resolves to `{ customer, path }`, where `path` opens the conversation. */
export async function receiveStopReply(owner) {
  const phone = '+6585550117';
  const customer = await owner.api.post('/customers', { name: 'Maya Tan', phones: [phone] });
  const { path } = await receiveConversation(owner, { text: 'STOP', phone });
  return { customer, path };
}
