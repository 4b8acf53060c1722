import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/ThemeProvider';
import { listSegments } from '../templateText';

/** The message as the customer will read it, with the filled-in values in bold. */
export function TemplatePreview({ template, values }) {
  const styles = useStyles();
  const renderSegments = (component, weight) =>
    listSegments(template, component, values).map(({ text, isValue }, index) => (
      <Text key={index} color="onAccent" weight={isValue ? 700 : weight}>
        {text}
      </Text>
    ));
  return (
    <View style={styles.bubble}>
      {template.header ? <Text>{renderSegments('header', 700)}</Text> : null}
      <Text>{renderSegments('body', 400)}</Text>
      {template.footer ? (
        <Text variant="footnote" color="onAccent">
          {template.footer}
        </Text>
      ) : null}
      {template.buttons.map((label) => (
        <Text key={label} variant="label" color="onAccent" isCentered style={styles.button}>
          {label}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bubble: {
    alignSelf: 'flex-end',
    backgroundColor: colors.accent,
    borderBottomRightRadius: 6,
    borderRadius: radii.bubble,
    gap: 6,
    maxWidth: '90%',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  button: { borderTopColor: colors.backdrop, borderTopWidth: 0.5, marginTop: spacing.xs, paddingTop: spacing.sm },
}));
