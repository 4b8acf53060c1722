import { useState } from 'react';
import { getFirstName } from '../../../utils/text';
import { TemplateForm } from './TemplateForm';
import { TemplateList } from './TemplateList';

/** Chooses one of the connection's approved templates, then fills it in and passes it to `onSend`. */
export function TemplateComposer({ connectionId, customerName, onSend }) {
  const [template, setTemplate] = useState(null);
  if (!template) {
    return <TemplateList connectionId={connectionId} onSelect={setTemplate} />;
  }
  const firstName = getFirstName(customerName ?? '');
  return <TemplateForm template={template} firstName={firstName} onSend={onSend} onBack={() => setTemplate(null)} />;
}
