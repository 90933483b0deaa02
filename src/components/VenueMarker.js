import { StyleSheet, View } from 'react-native';

import { colors, createGlow, createTint, layout } from '../theme';
import { Icon } from './Icon';

// A rounded square of this share of the box reaches the box's edges when rotated by 45 degrees.
const DIAMOND_SIDE_RATIO = 0.8;

/** A venue's pink diamond, filled when the venue has an open battle. */
export function VenueMarker({ size = 40, hasBattle = false }) {
  const side = size * DIAMOND_SIDE_RATIO;
  return (
    <View style={[layout.center, { width: size, height: size }]}>
      <View
        style={[
          styles.diamond,
          { width: side, height: side, borderRadius: side * 0.24 },
          hasBattle && styles.filledDiamond,
        ]}
      />
      <View>
        <Icon
          name={hasBattle ? 'battle' : 'location'}
          size={size * 0.46}
          color={hasBattle ? colors.background : colors.venue}
          strokeWidth={2}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diamond: {
    position: 'absolute',
    backgroundColor: createTint(colors.venue),
    borderColor: colors.venue,
    borderWidth: 1.5,
    transform: [{ rotate: '45deg' }],
  },
  filledDiamond: { backgroundColor: colors.venue, ...createGlow(colors.venue, 12) },
});
