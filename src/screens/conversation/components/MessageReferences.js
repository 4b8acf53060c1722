import { use } from 'react';
import { StyleSheet } from 'react-native';
import { Quote } from '../../../components/chat/Quote';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { ThreadContext } from '../ThreadContext';
import { QuotedMessage } from './QuotedMessage';

const STORY_TITLES = { storyMention: 'Mentioned you in a story', storyReply: 'Replied to your story' };
/** The sender controls these URLs, and another scheme could start an action in another app. */
const WEB_URL_PATTERN = /^https?:\/\//i;

function LinkQuote({ link, linkText, ...props }) {
  const openUrl = useOpenUrl();
  if (!WEB_URL_PATTERN.test(link?.url ?? '')) {
    return <Quote text={link?.title} {...props} />;
  }
  return <Quote role="link" text={link.title ?? linkText} onPress={() => openUrl(link.url)} {...props} />;
}

/** What a message answers or points to: an advertisement, a story, a shared post or an earlier message. */
export function MessageReferences({ message, color, onLongPress }) {
  const { customerName, showMessage } = use(ThreadContext);
  const { referral, link } = message.details ?? {};
  const storyTitle = STORY_TITLES[message.kind];
  const quoteProps = { color, onLongPress, style: styles.quote };
  return (
    <>
      {referral && <LinkQuote title="Came from your ad" link={referral} linkText="View ad" {...quoteProps} />}
      {storyTitle ? <LinkQuote title={storyTitle} link={link} linkText="View story" {...quoteProps} /> : null}
      {link && !storyTitle && <LinkQuote title="Shared a link" link={link} linkText={link.url} {...quoteProps} />}
      {message.replyTo && (
        <QuotedMessage
          preview={message.replyTo}
          customerName={customerName}
          accessibilityHint="Shows the quoted message"
          onPress={() => showMessage(message.replyTo.id)}
          {...quoteProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ quote: { borderRadius: 13, margin: 4, minWidth: 140 } });
