export function createCustomer(fields) {
  return {
    id: 'customer-1',
    name: 'Maya Tan',
    phones: ['+6585550117'],
    displayPhones: ['+65 8555 0117'],
    handles: [],
    notes: '',
    tags: [],
    isOptedOut: false,
    version: 1,
    ...fields,
  };
}
