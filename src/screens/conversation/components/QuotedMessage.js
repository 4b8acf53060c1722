import { Quote } from '../../../components/chat/Quote';
import { describePreview } from '../../../utils/messagePreviews';
import { getFirstName } from '../../../utils/text';

/** `preview` is a MessagePreview. Other props go to Quote. */
export function QuotedMessage({ preview, customerName, ...props }) {
  const title = preview.direction === 'in' ? getFirstName(customerName ?? 'Customer') : 'You';
  return <Quote title={title} text={describePreview(preview).text} {...props} />;
}
