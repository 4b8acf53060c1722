import { ErrorState } from '../../components/ErrorState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useListServicesQuery } from '../../redux/api/generated/endpoints';
import { ServiceForm } from './components/ServiceForm';

export function ServiceEditorScreen({ route }) {
  const serviceId = route.params?.serviceId;
  const query = useListServicesQuery();

  function renderForm({ items }) {
    const service = items.find(({ id }) => id === serviceId);
    if (serviceId && !service) {
      return <ErrorState error={{ code: 'not_found' }} subject="this service" />;
    }
    return <ServiceForm service={service} services={items} />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={serviceId ? 'Edit service' : 'New service'}
        offlineMessage="You're offline. Reconnect to save."
      />
      <QueryContent query={query} subject="your services">
        {renderForm}
      </QueryContent>
    </Screen>
  );
}
