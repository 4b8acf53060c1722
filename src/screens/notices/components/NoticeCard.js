import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/ThemeProvider';
import { TEMPLATE_STATUS_TAGS } from '../noticeText';

/** The switch of one kind of notice. While it is on, it shows the wording, its review status and `children`. */
export function NoticeCard({ template, children, ...switchProps }) {
  const styles = useStyles();
  const status = TEMPLATE_STATUS_TAGS[template.status];
  return (
    <Card>
      <SwitchRow {...switchProps} />
      {switchProps.value && (
        <View style={styles.details}>
          <Text variant="footnote" style={styles.example}>
            {template.exampleText}
          </Text>
          {status && <Tag label={status.label} tone={status.tone} style={styles.tag} />}
          {status?.hint ? (
            <Text variant="footnote" color="textSecondary">
              {status.hint}
            </Text>
          ) : null}
          {children}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  details: { gap: spacing.sm, padding: 14 },
  example: { backgroundColor: colors.surfaceRaised, borderRadius: radii.input, padding: spacing.md },
  tag: { alignSelf: 'flex-start' },
}));
