import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '../locales';
import { Stack, STACK_SCREEN_OPTIONS } from '../navigation/Stack';
import { ServicesContext } from '../services/ServicesContext';

/** Renders `element` as the focused screen of the app, with the given `services`. */
export function renderScreen(element, services = {}) {
  return render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ServicesContext>
    </I18nextProvider>,
  );
}
