import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { getErrorMessage } from '../../../utils/errorMessages';
import { TEMPLATE_ERROR_MESSAGES } from '../templateText';

/** A first message whose response was lost. */
export function UnconfirmedMessage({ body, error, isSending, onRetry, onDiscard }) {
  return (
    <>
      <Text color="textSecondary">This message may not have been sent. Trying again never sends it twice.</Text>
      <Card isPadded>
        <Text>{body}</Text>
      </Card>
      <Banner message={error && getErrorMessage(error, TEMPLATE_ERROR_MESSAGES)} />
      <Button label="Try again" isBusy={isSending} onPress={onRetry} />
      <Button label="Write another message" variant="secondary" disabled={isSending} onPress={onDiscard} />
    </>
  );
}
