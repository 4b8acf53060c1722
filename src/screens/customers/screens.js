import { restrictToAdmins } from '../../navigation/restrictToAdmins';
import { CustomerEditorScreen } from './CustomerEditorScreen';
import { CustomerImportScreen } from './CustomerImportScreen';
import { CustomerScreen } from './CustomerScreen';
import { CustomerSessionsScreen } from './CustomerSessionsScreen';

export const customerScreens = {
  Customer: { component: CustomerScreen, path: 'customers/:customerId', getId: ({ params }) => params.customerId },
  CustomerEditor: { component: CustomerEditorScreen, path: 'customers/edit' },
  CustomerImport: { component: restrictToAdmins(CustomerImportScreen), path: 'customers/import' },
  CustomerSessions: { component: CustomerSessionsScreen, path: 'customers/:customerId/sessions' },
};
