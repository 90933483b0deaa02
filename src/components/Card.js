import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, layout, radius, spacing } from '../theme';
import { Touchable } from './Touchable';

const BRACKET_SIZE = 24;
const BRACKET_WIDTH = 2;

/**
 * An outlined card. `tintColor` adds a gradient from the top left, `bracketColor` adds the corner
 * brackets of a screen's main object, and `onPress` with `label` makes it a control.
 */
export function Card({ tintColor, bracketColor, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  const borderColor = tintColor ? applyOpacity(tintColor, 0.45) : colors.border;
  return (
    <Container style={[styles.card, { borderColor }, style]} {...containerProps}>
      {tintColor && (
        <LinearGradient
          colors={[applyOpacity(tintColor, 0.2), applyOpacity(tintColor, 0)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.75, y: 0.8 }}
          style={styles.tint}
        />
      )}
      {children}
      {bracketColor && (
        <View style={layout.overlay}>
          <View style={[styles.bracket, styles.topLeft, { borderColor: bracketColor }]} />
          <View style={[styles.bracket, styles.bottomRight, { borderColor: bracketColor }]} />
        </View>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  tint: { ...layout.overlay, borderRadius: radius.card - 1 },
  bracket: { position: 'absolute', width: BRACKET_SIZE, height: BRACKET_SIZE },
  topLeft: {
    top: -1,
    left: -1,
    borderTopWidth: BRACKET_WIDTH,
    borderLeftWidth: BRACKET_WIDTH,
    borderTopLeftRadius: radius.card,
  },
  bottomRight: {
    bottom: -1,
    right: -1,
    borderBottomWidth: BRACKET_WIDTH,
    borderRightWidth: BRACKET_WIDTH,
    borderBottomRightRadius: radius.card,
  },
});
