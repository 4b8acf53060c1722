import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Text } from '../Text';
import { splitText } from './textSegments';

/** Message text with pressable links, and with the mentions of `members` in bold. */
export function MessageText({ text, members, color = 'text', onLongPress, style }) {
  const openUrl = useOpenUrl();

  function renderSegment({ text: segmentText, url, member }, index) {
    if (url) {
      return (
        <Text
          key={index}
          role="link"
          color={color}
          weight={500}
          onPress={() => openUrl(url)}
          onLongPress={onLongPress}
          style={styles.link}
        >
          {segmentText}
        </Text>
      );
    }
    return member ? (
      <Text key={index} color={color} weight={700}>
        {segmentText}
      </Text>
    ) : (
      segmentText
    );
  }

  return (
    <Text color={color} style={style}>
      {splitText(text, members).map(renderSegment)}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
