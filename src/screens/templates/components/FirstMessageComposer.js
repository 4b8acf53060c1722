import { useState } from 'react';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { Text } from '../../../components/Text';
import { listNumberOptions } from '../../connections/connectionText';
import { useFirstMessage } from '../useFirstMessage';
import { TemplateComposer } from './TemplateComposer';
import { UnconfirmedMessage } from './UnconfirmedMessage';

/** `connections` and the customer's phones are not empty. `onSent` takes the created message. */
export function FirstMessageComposer({ customer, connections, onSent }) {
  const { sendMessage, unconfirmedProps } = useFirstMessage(customer.id, onSent);
  const [connectionId, setConnectionId] = useState(connections[0].id);
  const [phone, setPhone] = useState(customer.phones[0]);
  const phoneOptions = customer.phones.map((value, index) => ({ value, label: customer.displayPhones[index] }));

  if (unconfirmedProps) {
    return <UnconfirmedMessage {...unconfirmedProps} />;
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
        onSend={(message, body) => sendMessage({ ...message, connectionId, phone }, body)}
      />
    </>
  );
}
