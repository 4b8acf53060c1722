import { ChipRow } from '../../../components/Chip';
import { AiDraftChip } from './AiDraftChip';

/** The chips above the composer. */
export function ReplyShortcuts({ conversation }) {
  return (
    <ChipRow>
      <AiDraftChip conversationId={conversation.id} />
    </ChipRow>
  );
}
