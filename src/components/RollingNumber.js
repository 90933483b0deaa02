import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { typography } from '../theme';
import { Text } from './Text';

const ROLL_DURATION_MS = 700;
const DIGITS = [...'0123456789'];

function RollingDigit({ digit, textProps }) {
  const { lineHeight } = textProps.style;
  const position = useSharedValue(0);
  useEffect(() => {
    position.set(
      withTiming(digit, { duration: ROLL_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [digit, position]);
  const rollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -position.get() * lineHeight }],
  }));
  return (
    <View style={[styles.window, { height: lineHeight }]}>
      <Animated.View style={[{ height: lineHeight * DIGITS.length }, rollStyle]}>
        {/* One view a digit, because Android rounds the lines of a single text to whole pixels. */}
        {DIGITS.map((character) => (
          <View key={character} style={{ height: lineHeight }}>
            <Text {...textProps}>{character}</Text>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

/** Display-size `text` whose digits count up to their value on the UI thread. */
export function RollingNumber({ text, color, fontSize = typography.display.fontSize }) {
  const textProps = {
    variant: 'display',
    color,
    allowFontScaling: false,
    style: { fontSize, lineHeight: Math.round(fontSize * 1.2) },
  };
  return (
    <View accessible role="img" aria-label={text} style={styles.number}>
      {[...text].map((character, characterIndex) => {
        // Counted from the right, so that a new leading digit leaves the others in their columns.
        const key = text.length - characterIndex;
        return /\d/.test(character) ? (
          <RollingDigit key={key} digit={Number(character)} textProps={textProps} />
        ) : (
          <Text key={key} {...textProps}>
            {character}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  number: { flexDirection: 'row' },
  window: { overflow: 'hidden' },
});
