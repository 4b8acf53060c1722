import { ChipRow } from '../../../components/Chip';
import { BookingChips } from '../../booking/BookingChips';
import { AiDraftChip } from './AiDraftChip';

/** The chips above the composer. */
export function ReplyShortcuts({ conversation }) {
  return (
    <ChipRow>
      <AiDraftChip conversationId={conversation.id} />
      <BookingChips conversation={conversation} />
    </ChipRow>
  );
}
