export function createConnection(fields) {
  return {
    id: 'connection-1',
    platform: 'whatsapp',
    externalAccountId: '101',
    businessAccountId: '401',
    name: 'Oak Studio',
    handle: '+65 6555 0100',
    status: 'connected',
    errorReason: null,
    accessEndsAt: null,
    ...fields,
  };
}
