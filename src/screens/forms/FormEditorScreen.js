import { skipToken } from '@reduxjs/toolkit/query';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormSkeleton } from '../../components/Skeleton';
import { useGetFormQuery } from '../../redux/api/generated/endpoints';
import { FormBuilder } from './components/FormBuilder';

/** Edits the form `formId`, or a new form without it. */
export function FormEditorScreen({ route }) {
  const formId = route.params?.formId;
  const query = useGetFormQuery(formId ? { formId } : skipToken);
  return (
    <Screen>
      {formId && !query.currentData ? (
        <>
          <ScreenHeader title="Edit form" />
          <QueryContent query={query} subject="this form" skeleton={<FormSkeleton />} />
        </>
      ) : (
        <FormBuilder savedForm={query.currentData} refetchForm={query.refetch} />
      )}
    </Screen>
  );
}
