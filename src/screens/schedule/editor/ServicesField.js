import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { ServiceDot } from '../../../components/sessions/ServiceDot';
import { useIsAdmin } from '../../../hooks/useWorkspace';
import { applyChanges } from '../../../utils/applyChanges';
import { toggleItem } from '../../../utils/toggleItem';
import { getServiceChanges } from './sessionForm';

function NoServicesBanner() {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  return (
    <Banner
      tone="warning"
      message={isAdmin ? 'A session needs a service.' : 'A session needs a service. Ask an admin to add one.'}
      action={isAdmin && { label: 'Add a service', onPress: () => navigation.navigate('ServiceEditor') }}
    />
  );
}

export function ServicesField({ form, services }) {
  const { field, fieldState, formState } = useController({ control: form.control, name: 'serviceIds' });
  const offeredServices = services.filter(
    ({ id, isRetired }) => !isRetired || field.value.includes(id) || formState.defaultValues.serviceIds.includes(id),
  );
  const toggleService = (serviceId) =>
    applyChanges(form, getServiceChanges(form.getValues(), toggleItem(field.value, serviceId), services));

  return (
    <Field label="Services" error={fieldState.error?.message}>
      {offeredServices.length === 0 && <NoServicesBanner />}
      <ChipGroup>
        {offeredServices.map(({ id, name, colour }) => {
          const isSelected = field.value.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              aria-checked={isSelected}
              label={name}
              icon={isSelected ? Check : undefined}
              leading={<ServiceDot color={colour} />}
              isSelected={isSelected}
              onPress={() => toggleService(id)}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
