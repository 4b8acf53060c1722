import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { radii, spacing } from '../../../theme/tokens';

export function SessionSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="65%" height={30} />
      <SkeletonBlock width={110} height={34} radius={radii.pill} />
      <SkeletonBlock height={170} radius={radii.card} />
      <SkeletonBlock width="45%" height={16} />
      <SkeletonBlock height={170} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg, padding: spacing.lg } });
