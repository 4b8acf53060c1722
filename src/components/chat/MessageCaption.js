import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/**
 * The line under a bubble: `parts` joined by dots, then a status icon and `actions`, each `{ label, onPress, disabled? }`.
 * Falsy parts are skipped. `status` is `{ icon, label?, color? }`.
 */
export function MessageCaption({ parts, status, actions = [], isOutbound, color = 'textSecondary' }) {
  const { colors } = useTheme();
  const actionColor = color === 'danger' ? color : 'accentText';
  return (
    <View style={[styles.caption, isOutbound && styles.outbound]}>
      <View style={styles.summary}>
        <Text variant="caption" color={color} style={[styles.text, isOutbound && styles.outboundText]}>
          {parts.filter(Boolean).join(' · ')}
        </Text>
        {status && (
          <View accessible={Boolean(status.label)} role={status.label && 'img'} aria-label={status.label}>
            <status.icon size={14} color={colors[status.color ?? color]} />
          </View>
        )}
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, ...pressProps }) => (
            <Touchable key={label} style={styles.action} {...pressProps}>
              <Text variant="label" weight={700} color={actionColor}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
    paddingTop: 3,
  },
  outbound: { justifyContent: 'flex-end' },
  summary: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 4 },
  text: { flexShrink: 1 },
  outboundText: { textAlign: 'right' },
  actions: { flexDirection: 'row', gap: 8 },
  action: { alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
