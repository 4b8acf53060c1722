import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ControlledTextField } from '../../../components/TextField';
import { useCreateCustomerMutation } from '../../../redux/api/customersApi';
import { getErrorMessage } from '../../../utils/errorMessages';
import { INVALID_PHONE_MESSAGE, nameSchema, phoneSchema } from '../customerForm';

const quickCustomerSchema = z.object({ name: nameSchema, phone: phoneSchema });

/** Creates a customer from a name and a phone, without leaving a sheet. */
export function QuickCustomerForm({ defaultValues, onCreated, onCancel }) {
  const [createCustomer, { error, isLoading }] = useCreateCustomerMutation();
  const form = useForm({ resolver: zodResolver(quickCustomerSchema), defaultValues });

  const submitForm = form.handleSubmit(async ({ name, phone }) => {
    const result = await createCustomer({ customerCreate: { name, phones: phone ? [phone] : [] } });
    if (result.data) {
      onCreated(result.data);
    } else if (result.error.fieldErrors?.['phones.0']) {
      form.setError('phone', { message: INVALID_PHONE_MESSAGE });
    }
  });

  return (
    <>
      <ControlledTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <ControlledTextField control={form.control} name="phone" label="Phone" inputMode="tel" />
      <Banner message={error && !error.fieldErrors?.['phones.0'] && getErrorMessage(error)} />
      <Button label="Add customer" isBusy={isLoading} onPress={submitForm} />
      <Button label="Back to search" variant="link" onPress={onCancel} />
    </>
  );
}
