import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { ControlledTextField } from '../../../components/TextField';
import { getErrorMessage } from '../../../utils/errorMessages';
import { createTemplateSchema } from '../templateSchema';
import {
  formatIdentifier,
  formatTemplate,
  getInitialValues,
  listFields,
  TEMPLATE_ERROR_MESSAGES,
} from '../templateText';
import { TemplatePreview } from './TemplatePreview';

/** `onSend` takes a TemplateMessageCreate and its rendered text, and can resolve to an error to show. */
export function TemplateForm({ template, firstName, onSend, onBack }) {
  // One id for every attempt, so that a double tap sends once.
  const [clientMessageId] = useState(randomUUID);
  const [error, setError] = useState(null);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createTemplateSchema(template)),
    defaultValues: getInitialValues(template, firstName),
  });
  const values = useWatch({ control });
  const fields = listFields(template);

  const submitForm = handleSubmit(async (validValues) => {
    const { name, language } = template;
    const entries = Object.entries(validValues).map(([key, text]) => ({ key, text }));
    setError(await onSend({ clientMessageId, name, language, values: entries }, formatTemplate(template, validValues)));
  });

  return (
    <>
      <Section
        title={formatIdentifier(template.name)}
        action={{ label: 'Change', 'aria-label': 'Change template', onPress: onBack }}
      >
        <TemplatePreview template={template} values={values} />
      </Section>
      {fields.map(({ key, ...fieldProps }, index) => {
        const nextKey = fields[index + 1]?.key;
        return (
          <ControlledTextField
            key={key}
            control={control}
            name={key}
            returnKeyType={nextKey ? 'next' : 'done'}
            submitBehavior={nextKey ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => nextKey && setFocus(nextKey)}
            {...fieldProps}
          />
        );
      })}
      <Banner message={error && getErrorMessage(error, TEMPLATE_ERROR_MESSAGES)} />
      <Button label="Send template" icon={SendHorizontal} isBusy={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
