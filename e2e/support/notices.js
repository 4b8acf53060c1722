import { standIns } from './api';
import { receiveConversation } from './conversations';

const HOUR_MS = 60 * 60 * 1000;

/** Books new `customers` into a new session, and sends its notices without their delay. Resolves to the session. */
export async function bookAndSendNotices(owner, customers) {
  const service = await owner.api.post('/services', { name: 'Reformer', durationMin: 60, colour: '#17CBE8' });
  const records = await Promise.all(customers.map((customer) => owner.api.post('/customers', customer)));
  const [start, end] = [72, 73].map((hours) => new Date(Date.now() + hours * HOUR_MS).toISOString());
  const fields = { title: 'Reformer Basics', serviceIds: [service.id], start, end, capacity: 10 };
  const bookings = records.map(({ id }) => ({ customerId: id }));
  const session = await owner.api.post('/sessions', { ...fields, bookings });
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
