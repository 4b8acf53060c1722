import Inbox from 'lucide-react-native/icons/inbox';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CardSkeleton } from '../../components/Skeleton';
import { useSubmissionPagesInfiniteQuery } from '../../redux/api/formsApi';
import { useGetFormQuery } from '../../redux/api/generated/endpoints';
import { FormLink } from './components/FormLink';
import { SubmissionCard } from './components/SubmissionCard';

export function FormScreen({ navigation, route }) {
  const { formId } = route.params;
  const insets = useSafeAreaInsets();
  const formQuery = useGetFormQuery({ formId });
  const submissionsQuery = useSubmissionPagesInfiniteQuery({ formId });
  const canEdit = formQuery.currentData && formQuery.error?.code !== 'not_found';
  const editAction = { label: 'Edit', onPress: () => navigation.navigate('FormEditor', { formId }) };

  return (
    <Screen>
      <ScreenHeader title={formQuery.currentData?.title} action={canEdit ? editAction : undefined} />
      <QueryContent query={formQuery} subject="this form" skeleton={<CardSkeleton />}>
        {(form) => (
          <PagedList
            query={submissionsQuery}
            subject="the submissions"
            skeleton={<CardSkeleton />}
            emptyState={
              <>
                <FormLink form={form} />
                <EmptyState
                  icon={Inbox}
                  title="No submissions yet"
                  message="Share the link, and answers appear here."
                />
              </>
            }
            ListHeaderComponent={<FormLink form={form} />}
            renderItem={({ item }) => <SubmissionCard submission={item} />}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
