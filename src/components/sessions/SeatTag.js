import { Tag } from '../Tag';

export function SeatTag({ availableSeatCount }) {
  return availableSeatCount > 0 ? (
    <Tag label={`${availableSeatCount} left`} tone="success" />
  ) : (
    <Tag label="Full" tone="warning" />
  );
}
