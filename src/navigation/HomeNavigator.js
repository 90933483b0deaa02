import { useOwnTops } from '../queries/useOwnTops';
import { OwnTopScreen } from '../screens/collection/OwnTopScreen';
import { TopFormScreen } from '../screens/collection/TopFormScreen';
import { HomeTabs } from './HomeTabs';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';

/** Every screen of a signed-in player who has a profile. */
export function HomeNavigator() {
  // Loaded at start, so that the collection is on the device before its tab is first opened offline.
  useOwnTops();

  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="OwnTop" component={OwnTopScreen} />
      <Stack.Screen name="TopForm" component={TopFormScreen} />
    </Stack.Navigator>
  );
}
