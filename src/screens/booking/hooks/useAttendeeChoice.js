import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import {
  useCreateCustomerMutation,
  useGetCustomerQuery,
  useListCustomersQuery,
} from '../../../redux/api/generated/endpoints';
import { limits } from '../../../redux/api/generated/limits';

const MAX_NAME_LENGTH = limits.CustomerCreate.name.maxLength;

function removeDuplicates(customers) {
  return customers.filter((customer, index) => customers.findIndex(({ id }) => id === customer.id) === index);
}

/** Returns the `{ id, name }` candidates, the likeliest first. An unknown sender has a null id. */
function listCandidates({ conversation, customer, phoneMatches }) {
  if (!conversation) {
    return customer ? [customer, ...phoneMatches] : [];
  }
  const sender = { id: conversation.customerId, name: conversation.displayName };
  if (sender.id) {
    return [sender, ...phoneMatches];
  }
  const namesake = phoneMatches.find(({ name }) => name.toLowerCase() === sender.name.toLowerCase());
  return namesake ? [namesake, ...phoneMatches] : [...phoneMatches, sender];
}

/**
 * Chooses whom to book from `conversation` or the record of `customerId`, among the customers who share its phone.
 * `attendee` is undefined until it is known. `saveAttendee()` resolves to `{ data: customer }` or `{ error }`, and
 * first creates the customer for an unknown sender.
 */
export function useAttendeeChoice({ conversation, customerId }) {
  const [createCustomer] = useCreateCustomerMutation();
  const [selectedCustomer, setSelectedCustomer] = useState(null);
  const linkedId = conversation ? conversation.customerId : customerId;
  const { currentData: customer } = useGetCustomerQuery(linkedId ? { customerId: linkedId } : skipToken);
  const phone = conversation?.contactPhone ?? customer?.phones[0];
  const phoneQuery = useListCustomersQuery(phone ? { phone } : skipToken);

  const candidates = listCandidates({ conversation, customer, phoneMatches: phoneQuery.currentData?.items ?? [] });
  // Without the matches, an unknown sender could be created a second time.
  const isKnown = Boolean(linkedId || !phone || phoneQuery.currentData);
  const attendee = selectedCustomer ?? (isKnown ? candidates[0] : undefined);

  async function saveAttendee() {
    if (attendee.id) {
      return { data: attendee };
    }
    const name = [...attendee.name].slice(0, MAX_NAME_LENGTH).join('');
    const customerCreate = { name, phones: phone ? [phone] : [], conversationId: conversation.id };
    const result = await createCustomer({ customerCreate });
    if (result.data) {
      setSelectedCustomer(result.data);
    }
    return result;
  }

  return {
    attendee,
    phone,
    candidates: removeDuplicates(selectedCustomer ? [...candidates, selectedCustomer] : candidates),
    selectAttendee: setSelectedCustomer,
    saveAttendee,
  };
}
