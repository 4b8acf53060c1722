import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Tag } from '../../../components/Tag';
import { BarTextScale, Text } from '../../../components/Text';
import { createStyles } from '../../../theme/ThemeProvider';

export function SetupSteps({ steps }) {
  const styles = useStyles();
  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <BarTextScale>
            <Tag label={String(index + 1)} style={styles.number} />
          </BarTextScale>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  step: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: 14 },
  number: {
    alignItems: 'center',
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 0,
    paddingVertical: 0,
    width: 28,
  },
  text: { flex: 1 },
}));
