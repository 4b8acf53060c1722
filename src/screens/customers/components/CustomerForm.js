import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ControlledSwitchRow } from '../../../components/ControlledSwitchRow';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { ControlledTextField } from '../../../components/TextField';
import { useToast } from '../../../components/Toast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useVersionConflict } from '../../../hooks/useVersionConflict';
import { useCreateCustomerMutation, useUpdateCustomerMutation } from '../../../redux/api/customersApi';
import { getErrorMessage } from '../../../utils/errorMessages';
import { pickChangedFields } from '../../../utils/pickChangedFields';
import {
  customerLimits,
  customerSchema,
  findInvalidPhoneIndex,
  INVALID_PHONE_MESSAGE,
  pickCustomerEdits,
  toCustomerBody,
  toFormValues,
} from '../customerForm';
import { TextListField } from './TextListField';

/** With `customerId`, `details` is that customer's live record, which `refetch` reloads. */
export function CustomerForm({ title, details, customerId, conversationId, refetch }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [createCustomer] = useCreateCustomerMutation();
  const [updateCustomer, update] = useUpdateCustomerMutation();
  const form = useForm({ resolver: zodResolver(customerSchema), defaultValues: toFormValues(details) });
  const { control, formState, handleSubmit, setError, setFocus } = form;
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);
  const conflictBanner = useVersionConflict({
    form,
    record: details,
    toValues: toFormValues,
    refetch,
    error: update.error,
    clearError: update.reset,
    pickEdits: pickCustomerEdits,
  });

  function saveCustomer(values) {
    const body = toCustomerBody(values, details.handles);
    if (!customerId) {
      return createCustomer({ customerCreate: { ...body, conversationId } });
    }
    // Sending only the edits keeps an opt-out by the customer's own reply, which does not change the version.
    const edits = pickChangedFields(body, toCustomerBody(formState.defaultValues, details.handles));
    return updateCustomer({ customerId, customerUpdate: { ...edits, version: values.version } });
  }

  function showError(error, values) {
    const phoneIndex = findInvalidPhoneIndex(error, values.phones);
    if (phoneIndex !== undefined) {
      setError(`phones.${phoneIndex}.value`, { message: INVALID_PHONE_MESSAGE }, { shouldFocus: true });
    } else if (error.code !== 'version_conflict') {
      showToast({ message: getErrorMessage(error), tone: 'danger' });
    }
  }

  const submitForm = handleSubmit(async (values) => {
    const { data, error } = await saveCustomer(values);
    if (error) {
      showError(error, values);
      return;
    }
    allowLeaving();
    showToast({ message: customerId ? 'Changes saved' : 'Customer added' });
    if (customerId || conversationId) {
      navigation.goBack();
    } else {
      navigation.replace('Customer', { customerId: data.id });
    }
  });

  return (
    <>
      <ScreenHeader
        title={title}
        action={{ label: 'Save', isBusy: formState.isSubmitting, onPress: submitForm }}
        offlineMessage="You're offline. Reconnect to save this customer."
      />
      <Banner isFullWidth {...conflictBanner} />
      <ScrollContent>
        <ControlledTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('phones.0.value')}
        />
        <TextListField
          control={control}
          name="phones"
          label="Phone"
          addLabel="Add another phone"
          maxCount={customerLimits.phones.maxItems}
          inputMode="tel"
        />
        <TextListField
          control={control}
          name="usernames"
          label="Instagram username"
          placeholder="@username"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ControlledTextField control={control} name="tags" label="Tags" hint="Separate tags with commas." />
        <ControlledTextField control={control} name="notes" label="Notes" hint="Only your team sees these." multiline />
        <Card>
          <ControlledSwitchRow
            control={control}
            name="isOptedOut"
            title="Opt out of automatic messages"
            subtitle="No confirmations or reminders. You can still write to them."
          />
        </Card>
      </ScrollContent>
    </>
  );
}
