import { PLATFORM_NAMES } from '../../utils/platforms';

/** Returns the user's wording for each failure code of a message, and each refusal of an outbox entry. */
export function getFailureReasons(platform) {
  const name = PLATFORM_NAMES[platform];
  return {
    account_restricted: `${name} has restricted your account`,
    channel_disconnected: `${name} is disconnected`,
    connection_unavailable: `${name} is disconnected`,
    content_rejected: `${name} refused this message`,
    controlled_by_other_app: 'Another app is handling this conversation',
    media_rejected: `${name} refused an attachment`,
    meta_token_rejected: `${name} is disconnected`,
    meta_unavailable: `${name} didn't respond`,
    not_found: 'An attachment or the quoted message is no longer available',
    partly_sent: 'Only part of this was sent. Retry sends the rest',
    platform_unavailable: `${name} didn't respond`,
    rate_limited: 'Too many messages at once',
    recipient_unavailable: "This person can't receive your messages",
    reply_window_closed: 'The time to reply is over',
    template_rejected: `${name} refused this template`,
    template_too_long: `What you filled in is too long for ${name}`,
    template_unavailable: `${name} no longer allows this template`,
    unconfirmed: `${name} didn't confirm this. It may have been delivered`,
  };
}
