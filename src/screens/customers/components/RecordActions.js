import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Dialog';
import { Sheet } from '../../../components/Sheet';
import { useResultToast } from '../../../hooks/useResultToast';
import { useIsAdmin } from '../../../hooks/useWorkspace';
import { useDeleteCustomerMutation, useMergeCustomersMutation } from '../../../redux/api/customersApi';
import { CustomerSearchList } from './CustomerSearchList';

const MERGE_MESSAGES = {
  merge_exceeds_limits: 'Together they have too many phones, tags or notes. Remove some, then merge.',
};

/** Merges a duplicate into `customer`, or deletes `customer`, each after a confirmation. */
export function RecordActions({ customer }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const confirm = useConfirm();
  const showResult = useResultToast();
  const [deleteCustomer, deletion] = useDeleteCustomerMutation();
  const [mergeCustomers, merge] = useMergeCustomersMutation();
  const [isChoosingDuplicate, setIsChoosingDuplicate] = useState(false);

  async function confirmMerge(duplicate) {
    setIsChoosingDuplicate(false);
    const isConfirmed = await confirm({
      title: `Merge ${duplicate.name} into ${customer.name}?`,
      message: `All details, conversations, bookings and form answers end up in one record, named ${customer.name}. This can't be undone.`,
      confirmLabel: 'Merge',
    });
    if (isConfirmed) {
      const request = mergeCustomers({ customerId: customer.id, customerMerge: { duplicateId: duplicate.id } });
      await showResult(request, { successMessage: 'Customers merged', messagesByCode: MERGE_MESSAGES });
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${customer.name}?`,
      message:
        'Their details and form answers are erased, and their upcoming bookings are cancelled. Their messages stay, as “Unknown customer”.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (await showResult(deleteCustomer({ customerId: customer.id }), { successMessage: 'Customer deleted' })) {
      navigation.goBack();
    }
  }

  return (
    <>
      {isAdmin && (
        <Button
          label="Merge a duplicate"
          variant="secondary"
          isBusy={merge.isLoading}
          onPress={() => setIsChoosingDuplicate(true)}
        />
      )}
      <Button label="Delete customer" variant="danger" isBusy={deletion.isLoading} onPress={confirmDeletion} />
      <Sheet
        isVisible={isChoosingDuplicate}
        onClose={() => setIsChoosingDuplicate(false)}
        title="Choose the duplicate"
        isTall
      >
        <CustomerSearchList suggestedPhone={customer.phones[0]} excludedIds={[customer.id]} onSelect={confirmMerge} />
      </Sheet>
    </>
  );
}
