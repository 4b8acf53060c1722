import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { Skeleton, SkeletonBlock } from '../Skeleton';

const BUBBLES = [
  { width: '62%', height: 62, alignSelf: 'flex-start' },
  { width: '48%', height: 42, alignSelf: 'flex-end' },
  { width: '70%', height: 84, alignSelf: 'flex-end' },
  { width: '38%', height: 42, alignSelf: 'flex-start' },
  { width: '55%', height: 42, alignSelf: 'flex-start' },
];

export function ThreadSkeleton() {
  return (
    <Skeleton style={styles.thread}>
      {BUBBLES.map(({ alignSelf, ...size }) => (
        <SkeletonBlock key={size.width} {...size} radius={radii.bubble} style={{ alignSelf }} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, gap: spacing.md, justifyContent: 'flex-end', overflow: 'hidden', padding: spacing.lg },
});
