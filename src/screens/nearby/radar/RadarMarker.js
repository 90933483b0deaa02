import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Glow } from '../../../components/Glow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDirection } from '../../../lib/formatDistance';
import { colors, layout, radius, sizes } from '../../../theme';
import { NearbyItemIcon } from '../NearbyItemIcon';
import { formatItemLabel, hasOpenBattle } from '../nearbyItems';

// The share of one revolution over which a marker's glow fades after the sweep has passed it.
const AFTERGLOW_RATIO = 0.4;

function GroupIcon({ items, size, color }) {
  return (
    <View style={[styles.group, { width: size, height: size, borderColor: color }]}>
      <Text variant="tag" color={color} allowFontScaling={false}>
        +{items.length}
      </Text>
    </View>
  );
}

export function RadarMarker({ marker, center, size, progress, onPress }) {
  const { t } = useTranslation();
  const { items, bearingDegrees, x, y } = marker;
  const isGroup = items.length > 1;
  const groupColor = items.some(hasOpenBattle) ? colors.venue : colors.foreground;
  const color = isGroup ? groupColor : items[0].color;
  const label = isGroup
    ? t('nearby.groupLabel', {
        itemCount: items.length,
        direction: formatDirection(bearingDegrees),
      })
    : formatItemLabel(items[0]);

  const afterglowStyle = useAnimatedStyle(() => {
    const revolutionsSinceSweep = (progress.get() + 1 - bearingDegrees / 360) % 1;
    return { opacity: Math.max(0, 1 - revolutionsSinceSweep / AFTERGLOW_RATIO) };
  });

  return (
    <Touchable
      label={label}
      hitSlop={(sizes.touchTarget - size) / 2}
      onPress={() => onPress(items)}
      style={[styles.marker, { left: center + x - size / 2, top: center + y - size / 2 }]}
    >
      <Animated.View style={[layout.overlay, { inset: -size * 0.55 }, afterglowStyle]}>
        <Glow color={color} opacity={1} />
      </Animated.View>
      {isGroup ? (
        <GroupIcon items={items} size={size} color={color} />
      ) : (
        <NearbyItemIcon item={items[0]} size={size} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  group: {
    ...layout.center,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
});
