import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './src/components/ToastHost';
import { i18n } from './src/locales';
import { RootNavigator } from './src/navigation/RootNavigator';
import { removePersistedCache } from './src/queries/cachePersistence';
import { useDeviceStateSync } from './src/queries/useDeviceStateSync';
import { CrashScreen } from './src/screens/crash/CrashScreen';
import { ServicesContext } from './src/services/ServicesContext';
import { hydrateStores } from './src/store/createPersistedStore';
import { getCurrentPlayerId } from './src/store/sessionStore';
import { colors } from './src/theme';

SplashScreen.preventAutoHideAsync();

/** `services` holds the adapters for the device and vendors; see index.js. */
export function App({ services }) {
  const [isHydrated, setIsHydrated] = useState(false);
  useDeviceStateSync(services.firebase);

  useEffect(() => {
    hydrateStores().then(() => {
      setIsHydrated(true);
      SplashScreen.hide();
    });
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error) => services.crashReporter.reportError(error)}
                // Cached data that caused the crash would otherwise cause it again at every start.
                onReset={() => removePersistedCache(getCurrentPlayerId())}
              >
                {isHydrated && <RootNavigator />}
                <ToastHost />
              </ErrorBoundary>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
