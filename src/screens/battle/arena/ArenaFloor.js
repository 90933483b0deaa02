import Svg, { Ellipse } from 'react-native-svg';

import { colors, layout } from '../../../theme';

const RINGS = [
  { ratio: 1, strokeOpacity: 0.85, strokeWidth: 2, fill: colors.accent, fillOpacity: 0.04 },
  { ratio: 0.78, strokeOpacity: 0.22, strokeDasharray: [4, 6] },
  { ratio: 0.42, strokeOpacity: 0.3 },
];

export function ArenaFloor({ width, height }) {
  return (
    <Svg width={width} height={height} fill="none" stroke={colors.accent} style={layout.overlay}>
      {RINGS.map(({ ratio, ...ringProps }) => (
        <Ellipse
          key={ratio}
          cx={width / 2}
          cy={height / 2}
          rx={(width / 2 - 2) * ratio}
          ry={height * 0.42 * ratio}
          {...ringProps}
        />
      ))}
    </Svg>
  );
}
