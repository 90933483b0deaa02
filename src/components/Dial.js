import Svg, { Circle, Path } from 'react-native-svg';

import { layout } from '../theme';

/** The distance between the outer ring and the edge, where the tick marks are. */
export const DIAL_MARGIN = 12;

const TICK_COUNT = 72;
const TICKS_PER_MAJOR_TICK = 6;

function createTickPath(center, outerRadius, isMajor) {
  const startRadius = outerRadius + 4;
  const endRadius = startRadius + (isMajor ? 7 : 3);
  return Array.from({ length: TICK_COUNT }, (_, tickIndex) => tickIndex)
    .filter((tickIndex) => (tickIndex % TICKS_PER_MAJOR_TICK === 0) === isMajor)
    .map((tickIndex) => {
      const angle = (tickIndex / TICK_COUNT) * 2 * Math.PI;
      const formatPoint = (distance) =>
        `${center + distance * Math.sin(angle)} ${center - distance * Math.cos(angle)}`;
      return `M${formatPoint(startRadius)}L${formatPoint(endRadius)}`;
    })
    .join('');
}

/** The rings, crosshair and ticks of a radar. `ringRatios` are inner radii over the outer radius. */
export function Dial({ size, color, ringRatios }) {
  const center = size / 2;
  const outerRadius = center - DIAL_MARGIN;
  const crosshair = `M${DIAL_MARGIN} ${center}H${size - DIAL_MARGIN}M${center} ${DIAL_MARGIN}V${size - DIAL_MARGIN}`;
  return (
    <Svg width={size} height={size} fill="none" stroke={color} style={layout.overlay}>
      <Circle
        cx={center}
        cy={center}
        r={outerRadius}
        fill={color}
        fillOpacity={0.05}
        strokeOpacity={0.7}
        strokeWidth={1.25}
      />
      {ringRatios.map((ratio) => (
        <Circle key={ratio} cx={center} cy={center} r={outerRadius * ratio} strokeOpacity={0.26} />
      ))}
      <Path d={crosshair} strokeOpacity={0.12} />
      <Path d={createTickPath(center, outerRadius, true)} strokeOpacity={0.65} />
      <Path d={createTickPath(center, outerRadius, false)} strokeOpacity={0.28} />
    </Svg>
  );
}
