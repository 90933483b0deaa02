import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';

import { colors, layout } from '../../../theme';

const TRAIL_DEGREES = 72;
// SVG has no conic gradient, so the trail is a stack of translucent wedges of increasing width.
const WEDGE_COUNT = 30;
const WEDGE_OPACITY = 0.014;

function createWedgePath(center, radius, wedgeIndex) {
  const angle = (((wedgeIndex + 1) / WEDGE_COUNT) ** 1.5 * TRAIL_DEGREES * Math.PI) / 180;
  const endX = center - radius * Math.sin(angle);
  const endY = center - radius * Math.cos(angle);
  return `M${center} ${center}V${center - radius}A${radius} ${radius} 0 0 0 ${endX} ${endY}Z`;
}

export const RadarSweep = memo(function RadarSweep({ size, radius, progress }) {
  const center = size / 2;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }],
  }));
  return (
    <Animated.View renderToHardwareTextureAndroid style={[layout.overlay, rotationStyle]}>
      <Svg width={size} height={size}>
        {Array.from({ length: WEDGE_COUNT }, (_, wedgeIndex) => (
          <Path
            key={wedgeIndex}
            d={createWedgePath(center, radius, wedgeIndex)}
            fill={colors.accent}
            fillOpacity={WEDGE_OPACITY}
          />
        ))}
        <Line
          x1={center}
          y1={center}
          x2={center}
          y2={center - radius}
          stroke={colors.accent}
          strokeWidth={2}
        />
      </Svg>
    </Animated.View>
  );
});
