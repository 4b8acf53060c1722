import { Sheet } from '../../components/Sheet';
import { useSendTemplateMutation } from '../../redux/api/templatesApi';
import { TemplateComposer } from './components/TemplateComposer';

export function TemplateSheet({ isVisible, onClose, conversation }) {
  const [sendTemplate] = useSendTemplateMutation();

  async function handleSend(templateMessageCreate) {
    const result = await sendTemplate({ conversationId: conversation.id, templateMessageCreate });
    if (result.data) {
      onClose();
    }
    return result;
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
