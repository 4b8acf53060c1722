import { useNavigation } from '@react-navigation/native';
import Shapes from 'lucide-react-native/icons/shapes';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { CardSkeleton } from '../../components/Skeleton';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useListServicesQuery } from '../../redux/api/generated/endpoints';

const GROUPS = [
  {
    title: 'Public',
    footer: 'Offered in forms, open slots and AI drafts.',
    includesService: (service) => !service.isRetired && service.isPublic,
  },
  {
    title: 'Private',
    footer: 'Only your team can see and book these.',
    includesService: (service) => !service.isRetired && !service.isPublic,
  },
  {
    title: 'Retired',
    footer: "Kept in history, but can't be chosen for new sessions.",
    includesService: (service) => service.isRetired,
  },
];

export function ServicesScreen() {
  const navigation = useNavigation();
  const query = useListServicesQuery();
  const refreshControl = usePullToRefresh(query.refetch);
  const openEditor = (serviceId) => navigation.navigate('ServiceEditor', { serviceId });

  return (
    <Screen>
      <ScreenHeader title="Services" action={{ label: 'Add', onPress: () => openEditor() }} />
      <QueryContent query={query} subject="your services" skeleton={<CardSkeleton />}>
        {({ items }) => (
          <ScrollContent refreshControl={refreshControl}>
            {items.length === 0 && (
              <EmptyState
                icon={Shapes}
                title="No services yet"
                message="Services are the classes and appointments you offer. Every session has at least one."
                action={{ label: 'Add a service', onPress: () => openEditor() }}
              />
            )}
            {GROUPS.map(({ includesService, ...group }) => (
              <ServiceGroup
                key={group.title}
                services={items.filter(includesService)}
                onSelect={openEditor}
                {...group}
              />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function ServiceGroup({ title, footer, services, onSelect }) {
  if (services.length === 0) {
    return null;
  }
  return (
    <Section title={title} footer={footer}>
      <Card>
        {services.map((service) => (
          <ListRow
            key={service.id}
            icon={Shapes}
            hue={service.colour}
            title={service.name}
            subtitle={`${service.durationMin} min`}
            onPress={() => onSelect(service.id)}
          />
        ))}
      </Card>
    </Section>
  );
}
