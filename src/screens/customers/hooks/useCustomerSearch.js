import { useState } from 'react';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useStaleFallback } from '../../../hooks/useStaleFallback';
import { useCustomerPagesInfiniteQuery } from '../../../redux/api/customersApi';
import { limits } from '../../../redux/api/generated/limits';

const MAX_SEARCH_LENGTH = limits.list_customers.q.maxLength;

/** Returns the props of a SearchField, the debounced `searchTerm`, and the paged `query` of its results. */
export function useCustomerSearch() {
  const [text, setText] = useState('');
  const searchTerm = useDebouncedValue(text.trim());
  const query = useStaleFallback(useCustomerPagesInfiniteQuery({ q: searchTerm }));
  const searchFieldProps = {
    value: text,
    onChangeText: setText,
    maxLength: MAX_SEARCH_LENGTH,
    placeholder: 'Search name, phone or tag',
  };
  return { query, searchFieldProps, searchTerm };
}
