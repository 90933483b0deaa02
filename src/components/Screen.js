import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout } from '../theme';
import { ConnectionBar } from './ConnectionBar';

/** An element that every screen under the provider shows below its header. */
export const ScreenBannerContext = createContext(null);

/**
 * The frame of every screen: the top safe area, its `header`, and the reconnecting bar.
 * `hasBottomInset` is for a screen without a tab bar or `Footer`, which clear the home bar themselves.
 */
export function Screen({ header, hasBottomInset = false, children }) {
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 },
      ]}
    >
      {header}
      <ConnectionBar />
      {banner}
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
