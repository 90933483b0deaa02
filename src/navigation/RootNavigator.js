import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { View } from 'react-native';

import { QueryProvider } from '../queries/QueryProvider';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useSessionStore } from '../store/sessionStore';
import { useHasOpenSheet } from '../store/sheetStore';
import { colors, layout } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

/** Keeps a screen reader inside an open sheet, which the provider renders beside this view. */
function ScreenLayer({ children }) {
  const hasOpenSheet = useHasOpenSheet();
  return (
    <View aria-hidden={hasOpenSheet} collapsable={false} style={layout.fill}>
      {children}
    </View>
  );
}

export function RootNavigator() {
  const session = useSessionStore((state) => state.session);
  return (
    <QueryProvider key={session?.sessionId} session={session}>
      <NavigationContainer theme={NAVIGATION_THEME}>
        <BottomSheetModalProvider>
          <ScreenLayer>
            {session ? (
              <SignedInNavigator />
            ) : (
              <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
                <Stack.Screen name="SignIn" component={SignInScreen} />
                <Stack.Screen name="Legal" component={LegalScreen} />
              </Stack.Navigator>
            )}
          </ScreenLayer>
        </BottomSheetModalProvider>
      </NavigationContainer>
    </QueryProvider>
  );
}
