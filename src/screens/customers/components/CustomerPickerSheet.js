import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { Sheet } from '../../../components/Sheet';
import { createStyles } from '../../../theme/ThemeProvider';
import { CustomerSearchList } from './CustomerSearchList';
import { NewCustomerRow } from './NewCustomerRow';
import { QuickCustomerForm } from './QuickCustomerForm';

/** Finds or adds a customer, then closes and calls `onSelect({ id, name, phones, displayPhones, tags })`. */
export function CustomerPickerSheet({ isVisible, onClose, onSelect, title = 'Choose a customer', ...listProps }) {
  function handleSelect(customer) {
    onClose();
    onSelect(customer);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title} isTall>
      <CustomerPicker onSelect={handleSelect} {...listProps} />
    </Sheet>
  );
}

function CustomerPicker({ onSelect, suggestedPhone, excludedIds }) {
  const styles = useStyles();
  const [newCustomerValues, setNewCustomerValues] = useState(null);

  function startNewCustomer(searchTerm) {
    const isName = /\p{L}/u.test(searchTerm);
    setNewCustomerValues({ name: isName ? searchTerm : '', phone: (!isName && searchTerm) || suggestedPhone || '' });
  }

  return newCustomerValues ? (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <QuickCustomerForm
        defaultValues={newCustomerValues}
        onCreated={onSelect}
        onCancel={() => setNewCustomerValues(null)}
      />
    </BottomSheetScrollView>
  ) : (
    <CustomerSearchList
      suggestedPhone={suggestedPhone}
      excludedIds={excludedIds}
      onSelect={onSelect}
      renderActions={(searchTerm) => <NewCustomerRow onPress={() => startNewCustomer(searchTerm)} />}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ form: { gap: spacing.lg, padding: spacing.lg } }));
