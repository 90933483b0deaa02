import { HomeTabs } from './HomeTabs';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';

/** Every screen of a signed-in player who has a profile. */
export function HomeNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
    </Stack.Navigator>
  );
}
