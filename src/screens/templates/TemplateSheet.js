import { useDispatch } from 'react-redux';
import { Sheet } from '../../components/Sheet';
import { queueTemplate } from '../../outbox/outboxActions';
import { TemplateComposer } from './components/TemplateComposer';

export function TemplateSheet({ isVisible, onClose, conversation, onQueue }) {
  const dispatch = useDispatch();

  function handleSend(templateMessage, body) {
    dispatch(queueTemplate({ conversationId: conversation.id, templateMessage, body }));
    onClose();
    onQueue();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Send a template">
      <TemplateComposer
        connectionId={conversation.connectionId}
        customerName={conversation.customerName}
        onSend={handleSend}
      />
    </Sheet>
  );
}
