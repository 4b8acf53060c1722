import { openBrowserAsync } from 'expo-web-browser';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useCopyText } from '../../../hooks/useCopyText';
import { createStyles } from '../../../theme/ThemeProvider';
import { formatCount } from '../../../utils/text';

export function FormLink({ form }) {
  const styles = useStyles();
  const showToast = useToast();
  const copyText = useCopyText();
  const copyLink = () => copyText(form.publicUrl, 'Link copied');

  function openLink() {
    openBrowserAsync(form.publicUrl).catch(() =>
      showToast({ message: "Couldn't open a browser. Copy the link instead.", tone: 'danger' }),
    );
  }

  return (
    <View style={styles.container}>
      <Banner message={!form.active && 'This form is closed. Choose Edit to take answers again.'} tone="warning" />
      <Card isPadded>
        <Text variant="footnote" color="textSecondary" numberOfLines={1} ellipsizeMode="middle" selectable>
          {form.publicUrl}
        </Text>
        <View style={styles.buttons}>
          <Button label="Copy link" icon={Copy} onPress={copyLink} style={styles.button} />
          <Button label="Open" variant="secondary" icon={ExternalLink} onPress={openLink} style={styles.button} />
        </View>
      </Card>
      {form.submissionCount > 0 && <Section title={formatCount(form.submissionCount, 'submission')} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
