import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** `label` names the quantity for screen readers: "Increase guests". */
export function Stepper({ label, value, onChange, min = 0, max = Infinity }) {
  function changeValue(nextValue) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        variant="outlined"
        size={18}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="headline" isCentered style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        variant="outlined"
        size={18}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', flexDirection: 'row' },
  value: { minWidth: 36 },
});
