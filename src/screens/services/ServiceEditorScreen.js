import { ErrorState } from '../../components/ErrorState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormSkeleton } from '../../components/Skeleton';
import { useListServicesQuery } from '../../redux/api/generated/endpoints';
import { ServiceForm } from './components/ServiceForm';

export function ServiceEditorScreen({ route }) {
  const serviceId = route.params?.serviceId;
  const query = useListServicesQuery();
  const services = query.currentData?.items;
  const service = services?.find(({ id }) => id === serviceId);
  const title = serviceId ? 'Edit service' : 'New service';

  async function refetchService() {
    const { data, error } = await query.refetch();
    return { data: data?.items.find(({ id }) => id === serviceId), error };
  }

  return (
    <Screen>
      {services && (service || !serviceId) ? (
        <ServiceForm title={title} service={service} services={services} refetch={refetchService} />
      ) : (
        <>
          <ScreenHeader title={title} />
          <QueryContent query={query} subject="your services" skeleton={<FormSkeleton />}>
            {() => <ErrorState error={{ code: 'not_found' }} subject="this service" />}
          </QueryContent>
        </>
      )}
    </Screen>
  );
}
