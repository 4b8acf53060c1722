import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Dialog';
import { useResultToast } from '../../../hooks/useResultToast';
import { useUpdateServiceMutation } from '../../../redux/api/generated/endpoints';
import { SERVICE_ERROR_MESSAGES } from '../serviceForm';

/** Retires an active service, or restores a retired one, and leaves the screen. */
export function RetireButton({ service }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showResult = useResultToast();
  const [updateService, { isLoading }] = useUpdateServiceMutation();

  async function saveRetirement(isRetired, successMessage) {
    const request = updateService({ serviceId: service.id, serviceUpdate: { isRetired } });
    if (await showResult(request, { successMessage, messagesByCode: SERVICE_ERROR_MESSAGES })) {
      navigation.goBack();
    }
  }

  async function confirmRetirement() {
    const isConfirmed = await confirm({
      title: `Retire ${service.name}?`,
      message: "Its sessions and bookings stay, but it won't be offered to customers or for new sessions.",
      confirmLabel: 'Retire',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveRetirement(true, 'Service retired');
    }
  }

  return service.isRetired ? (
    <Button
      label="Restore service"
      variant="secondary"
      isBusy={isLoading}
      onPress={() => saveRetirement(false, 'Service restored')}
    />
  ) : (
    <Button label="Retire service" variant="danger" isBusy={isLoading} onPress={confirmRetirement} />
  );
}
