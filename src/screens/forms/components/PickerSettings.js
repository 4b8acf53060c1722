import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { ListSkeleton } from '../../../components/Skeleton';
import { Stepper } from '../../../components/Stepper';
import { useListServicesQuery } from '../../../redux/api/generated/endpoints';
import { toggleItem } from '../../../utils/toggleItem';
import { fieldLimits } from '../formDefinition';

const isOffered = (service) => service.isPublic && !service.isRetired;

export function ServiceChoices({ control, name }) {
  const navigation = useNavigation();
  const query = useListServicesQuery();
  const { field, fieldState } = useController({ control, name });

  function renderChip(service) {
    const isSelected = field.value.includes(service.id);
    return (
      <Chip
        key={service.id}
        role="checkbox"
        aria-checked={isSelected}
        label={isOffered(service) ? service.name : `${service.name} (no longer public)`}
        icon={isSelected ? Check : undefined}
        isSelected={isSelected}
        onPress={() => field.onChange(toggleItem(field.value, service.id))}
      />
    );
  }

  function renderChoices({ items }) {
    const services = items.filter((service) => isOffered(service) || field.value.includes(service.id));
    return services.length > 0 ? (
      <ChipGroup>{services.map(renderChip)}</ChipGroup>
    ) : (
      <Banner
        tone="warning"
        message="None of your services is public yet."
        action={{ label: 'Services', onPress: () => navigation.navigate('Services') }}
      />
    );
  }

  return (
    <Field label="Services to offer" error={fieldState.error?.message} hint="Only public services can be offered.">
      <QueryContent query={query} subject="your services" skeleton={<ListSkeleton rowCount={1} />}>
        {renderChoices}
      </QueryContent>
    </Field>
  );
}

export function GuestLimitRow({ control, name }) {
  const { field } = useController({ control, name });
  const stepper = (
    <Stepper
      label="guest limit"
      value={field.value}
      onChange={field.onChange}
      min={1}
      max={fieldLimits.maxGuests.maximum}
    />
  );
  return <ListRow title="Guests per booking" trailing={stepper} />;
}
