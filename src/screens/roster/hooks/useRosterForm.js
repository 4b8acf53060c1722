import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getRosterErrorMessage } from '../rosterForms';

/**
 * Extends useForm with `sendChange(request, successMessage)`. It awaits a roster mutation, then calls
 * `onChange(roster, successMessage)` or sets `errorMessage`, and resolves to whether the mutation succeeded.
 */
export function useRosterForm({ schema, defaultValues, onChange }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  async function sendChange(request, successMessage) {
    const { data, error } = await request;
    if (error) {
      form.setError('root', { message: getRosterErrorMessage(error) });
    } else {
      onChange(data, successMessage);
    }
    return !error;
  }

  const { errors, isSubmitting } = form.formState;
  return { ...form, sendChange, isSubmitting, errorMessage: errors.root?.message };
}
