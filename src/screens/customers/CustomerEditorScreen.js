import { skipToken } from '@reduxjs/toolkit/query';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormSkeleton } from '../../components/Skeleton';
import { useGetConversationQuery } from '../../redux/api/conversationsApi';
import { useGetCustomerQuery } from '../../redux/api/generated/endpoints';
import { CustomerForm } from './components/CustomerForm';
import { getSenderDetails } from './customerForm';

/** Edits `customerId`, or adds a customer, who starts from the sender of `conversationId` if it is given. */
export function CustomerEditorScreen({ route }) {
  const { conversationId, customerId } = route.params ?? {};
  const customerQuery = useGetCustomerQuery(customerId ? { customerId } : skipToken);
  const conversationQuery = useGetConversationQuery(conversationId ? { conversationId } : skipToken);
  const query = customerId ? customerQuery : conversationQuery;
  const title = customerId ? 'Edit customer' : 'New customer';

  if (!query.isUninitialized && !query.currentData) {
    return (
      <Screen>
        <ScreenHeader title={title} />
        <QueryContent
          query={query}
          subject={customerId ? 'this customer' : 'this conversation'}
          skeleton={<FormSkeleton />}
        />
      </Screen>
    );
  }
  const conversation = conversationQuery.currentData;
  const details = customerQuery.currentData ?? (conversation ? getSenderDetails(conversation) : {});
  return (
    <Screen>
      <CustomerForm
        title={title}
        details={details}
        customerId={customerId}
        conversationId={conversationId}
        refetch={customerQuery.refetch}
      />
    </Screen>
  );
}
