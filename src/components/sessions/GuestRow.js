import { limits } from '../../redux/api/generated/limits';
import { ListRow } from '../ListRow';
import { Stepper } from '../Stepper';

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
