import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dial, DIAL_MARGIN } from '../../../components/Dial';
import { Glow } from '../../../components/Glow';
import { Text } from '../../../components/Text';
import { useLoopProgress } from '../../../hooks/useLoopProgress';
import {
  applyOpacity,
  colors,
  createGlow,
  createTint,
  layout,
  radius,
  spacing,
} from '../../../theme';
import { getMarkerSize, layOutRadarMarkers, RING_RADIUS_RATIOS } from './radarLayout';
import { RadarMarker } from './RadarMarker';
import { RadarSweep } from './RadarSweep';

const SWEEP_PERIOD_MS = 4500;
const RING_LABEL_HEIGHT = 15;
const LABELLED_RINGS = [
  { kilometers: 1, radiusRatio: RING_RADIUS_RATIOS[0] },
  { kilometers: 3, radiusRatio: RING_RADIUS_RATIOS[1] },
  { kilometers: 5, radiusRatio: 1 },
];

function RingLabel({ text, centerY }) {
  return (
    <View aria-hidden style={[styles.ringLabel, { top: centerY - RING_LABEL_HEIGHT / 2 }]}>
      <Text variant="tag" color={colors.accent} allowFontScaling={false} style={styles.ringText}>
        {text}
      </Text>
    </View>
  );
}

/** `onMarkerPress` receives the marker's items: one, or several that were merged. */
export function Radar({ size, items, onMarkerPress }) {
  const { t } = useTranslation();
  const progress = useLoopProgress(SWEEP_PERIOD_MS, 1 / 6);
  const center = size / 2;
  const radarRadius = center - DIAL_MARGIN;
  const markers = useMemo(() => layOutRadarMarkers(items, radarRadius), [items, radarRadius]);

  return (
    <View
      role="group"
      aria-label={t('nearby.modes.RADAR')}
      style={[styles.radar, { width: size, height: size }]}
    >
      <Glow color={colors.accent} opacity={0.12} />
      <Dial size={size} color={colors.accent} ringRatios={RING_RADIUS_RATIOS} />
      <RadarSweep size={size} radius={radarRadius} progress={progress} />
      <RingLabel text={t('nearby.north')} centerY={DIAL_MARGIN} />
      {LABELLED_RINGS.map(({ kilometers, radiusRatio }) => (
        <RingLabel
          key={kilometers}
          text={t('nearby.ringLabel', { kilometers })}
          centerY={center + radarRadius * radiusRatio}
        />
      ))}
      <View style={styles.viewer} />
      {markers.map((marker) => (
        <RadarMarker
          key={marker.key}
          marker={marker}
          center={center}
          size={getMarkerSize(radarRadius)}
          progress={progress}
          onPress={onMarkerPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotating sweep would otherwise make the parent scrollable.
  radar: { ...layout.center, overflow: 'hidden' },
  ringLabel: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  ringText: {
    fontWeight: '500',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tag,
    backgroundColor: applyOpacity(colors.background, 0.8),
  },
  viewer: {
    width: 22,
    height: 22,
    backgroundColor: colors.foreground,
    borderColor: createTint(colors.accent, 0.6),
    borderRadius: radius.pill,
    borderWidth: 5,
    ...createGlow(colors.accent),
  },
});
