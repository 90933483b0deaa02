import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme';

export function ProgressBar({ ratio, color, style }) {
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.bar, { width: `${ratio * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: '100%', borderRadius: radius.pill },
});
