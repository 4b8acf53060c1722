import { useState } from 'react';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { Text } from '../../../components/Text';
import { useStartConversationMutation } from '../../../redux/api/templatesApi';
import { listNumberOptions } from '../../connections/connectionText';
import { TemplateComposer } from './TemplateComposer';

/** `connections` and the customer's phones are not empty. `onSent` takes the created message. */
export function FirstMessageComposer({ customer, connections, onSent }) {
  const [startConversation] = useStartConversationMutation();
  const [connectionId, setConnectionId] = useState(connections[0].id);
  const [phone, setPhone] = useState(customer.phones[0]);
  const phoneOptions = customer.phones.map((value, index) => ({ value, label: customer.displayPhones[index] }));

  async function handleSend(message) {
    const firstMessageCreate = { ...message, connectionId, phone };
    const { data, error } = await startConversation({ customerId: customer.id, firstMessageCreate });
    if (data) {
      onSent(data);
    }
    return error;
  }

  return (
    <>
      {phoneOptions.length > 1 ? (
        <ChoiceChips label="To" options={phoneOptions} selectedValue={phone} onSelect={setPhone} />
      ) : (
        <Text color="textSecondary">To {phoneOptions[0].label}. A first message must be an approved template.</Text>
      )}
      {connections.length > 1 && (
        <ChoiceChips
          label="From"
          options={listNumberOptions(connections)}
          selectedValue={connectionId}
          onSelect={setConnectionId}
        />
      )}
      <TemplateComposer
        key={connectionId}
        connectionId={connectionId}
        customerName={customer.name}
        onSend={handleSend}
      />
    </>
  );
}
