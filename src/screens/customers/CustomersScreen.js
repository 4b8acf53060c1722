import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SearchX from 'lucide-react-native/icons/search-x';
import Upload from 'lucide-react-native/icons/upload';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Banner } from '../../components/Banner';
import { InsetDivider } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { useIsAdmin } from '../../hooks/useWorkspace';
import { useCountCustomersQuery } from '../../redux/api/generated/endpoints';
import { createStyles } from '../../theme/ThemeProvider';
import { formatCount } from '../../utils/text';
import { CustomerRow } from './components/CustomerRow';
import { useCustomerExport } from './hooks/useCustomerExport';
import { useCustomerSearch } from './hooks/useCustomerSearch';

export function CustomersScreen({ navigation }) {
  const styles = useStyles();
  const isAdmin = useIsAdmin();
  const { query, searchFieldProps, searchTerm } = useCustomerSearch();
  const customerCount = useCountCustomersQuery().data?.count;
  const { exportCustomers, isExporting } = useCustomerExport();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const openImport = () => navigation.navigate('CustomerImport');
  const openCustomer = useCallback(({ id }) => navigation.navigate('Customer', { customerId: id }), [navigation]);

  const emptyState = searchTerm ? (
    <EmptyState icon={SearchX} tone="neutral" title="No results" message="Try another name, phone number or tag." />
  ) : (
    <EmptyState
      icon={UsersRound}
      title="No customers yet"
      message="Add someone with the + button, or link a conversation to a new customer."
      action={isAdmin ? { label: 'Import a spreadsheet', variant: 'secondary', onPress: openImport } : undefined}
    />
  );

  return (
    <Screen>
      <TabHeader title="Customers" subtitle={customerCount ? formatCount(customerCount, 'customer') : undefined}>
        {isAdmin && (
          <IconButton
            icon={Ellipsis}
            label="Import and export"
            variant="outlined"
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </TabHeader>
      <Banner message={isExporting && 'Preparing your export…'} tone="accent" icon={Download} isFullWidth />
      <SearchField {...searchFieldProps} style={styles.search} />
      <PagedList
        query={query}
        subject="customers"
        emptyState={emptyState}
        renderItem={({ item }) => <CustomerRow customer={item} onPress={openCustomer} isFullWidth />}
        ItemSeparatorComponent={InsetDivider}
        contentContainerStyle={styles.list}
      />
      <FloatingButton label="Add customer" onPress={() => navigation.navigate('CustomerEditor')} />
      <ActionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Import and export"
        actions={[
          { label: 'Import customers', description: 'From a CSV file', icon: Upload, onPress: openImport },
          {
            label: 'Export customers',
            description: 'Everyone, as a CSV file',
            icon: Download,
            disabled: isExporting,
            onPress: exportCustomers,
          },
        ]}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { marginBottom: spacing.sm, marginHorizontal: spacing.lg, marginTop: spacing.xs },
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
}));
