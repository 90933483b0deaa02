import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';

export function Divider() {
  return <View style={styles.divider} />;
}

/** For a list whose rows reach the edges of the screen. */
export function InsetDivider() {
  return <View style={[styles.divider, styles.inset]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.gutter },
});
