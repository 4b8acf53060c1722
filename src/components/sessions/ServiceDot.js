import { StyleSheet, View } from 'react-native';

export function ServiceDot({ color }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ dot: { borderRadius: 5, height: 10, width: 10 } });
