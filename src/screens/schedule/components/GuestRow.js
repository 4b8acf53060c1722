import { ListRow } from '../../../components/ListRow';
import { Stepper } from '../../../components/Stepper';
import { limits } from '../../../redux/api/generated/limits';

export const MAX_GUEST_COUNT = limits.BookingCreate.guestCount.maximum;

export function GuestRow({ guestCount, onChange }) {
  return (
    <ListRow
      title="Guests"
      subtitle="Each takes a place"
      trailing={<Stepper label="guests" value={guestCount} max={MAX_GUEST_COUNT} onChange={onChange} />}
    />
  );
}
