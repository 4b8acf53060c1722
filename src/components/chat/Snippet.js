import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { splitMatches } from './snippets';

/** Renders the result of buildSnippet on one line, with the words of `searchText` emphasized. */
export function Snippet({ text, icon: Icon, statusMark, isDraft, isUnread, searchText }) {
  const { colors } = useTheme();
  const color = isUnread ? 'text' : 'textSecondary';
  return (
    <View style={styles.snippet}>
      {statusMark && <statusMark.icon size={15} color={colors[statusMark.color ?? 'textSecondary']} />}
      {Icon && <Icon size={15} color={colors[color]} />}
      <Text color={color} numberOfLines={1} style={[styles.font, styles.text]}>
        {isDraft && (
          <Text color="warning" style={styles.font}>
            {'Draft: '}
          </Text>
        )}
        {splitMatches(text.replace(/\s+/g, ' '), searchText).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} color="accentText" weight={600} style={styles.font}>
              {part}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  snippet: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 4 },
  font: { fontSize: 14 },
  text: { flex: 1, textAlign: 'left' },
});
