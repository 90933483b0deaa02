import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';

import { QueryProvider } from '../queries/QueryProvider';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useSessionStore } from '../store/sessionStore';
import { colors } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

export function RootNavigator() {
  const session = useSessionStore((state) => state.session);
  return (
    <QueryProvider key={session?.sessionId} session={session}>
      <NavigationContainer theme={NAVIGATION_THEME}>
        <BottomSheetModalProvider>
          {session ? (
            <SignedInNavigator />
          ) : (
            <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="Legal" component={LegalScreen} />
            </Stack.Navigator>
          )}
        </BottomSheetModalProvider>
      </NavigationContainer>
    </QueryProvider>
  );
}
