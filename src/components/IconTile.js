import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { hues } from '../theme/tokens';

export function IconTile({ icon: Icon, hue = hues.cyan, size = 36 }) {
  const { background, foreground } = useTheme().getTint(hue);
  return (
    <View style={[styles.tile, { backgroundColor: background, borderRadius: size * 0.3, height: size, width: size }]}>
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
