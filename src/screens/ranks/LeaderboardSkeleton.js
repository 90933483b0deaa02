import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { layout, radius, spacing } from '../../theme';
import { PODIUM_STEPS } from './Podium';

export function LeaderboardSkeleton() {
  return (
    <Skeleton style={layout.content}>
      <View style={styles.podium}>
        {PODIUM_STEPS.map(({ rank, height, avatarSize }) => (
          <View key={rank} style={styles.step}>
            <SkeletonBlock width={avatarSize} height={avatarSize} borderRadius={radius.pill} />
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="100%" height={height} borderRadius={radius.tag} />
          </View>
        ))}
      </View>
      <SkeletonRows rowCount={6} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  podium: { ...layout.columns, alignItems: 'flex-end', paddingTop: spacing.xl },
  step: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
