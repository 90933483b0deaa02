import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOwnPlayer } from '../queries/usePlayer';
import { useSessionGuard } from '../queries/useSessionGuard';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { markProfileCreated, useSessionStore } from '../store/sessionStore';
import { HomeNavigator } from './HomeNavigator';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';

export function SignedInNavigator() {
  useSessionGuard();
  const isRestoring = useIsRestoring();
  const hasProfile = useSessionStore((state) => state.hasProfile);
  const isProfileLoaded = Boolean(useOwnPlayer().data);

  useEffect(() => {
    if (isProfileLoaded) markProfileCreated();
  }, [isProfileLoaded]);

  // Reading the device cache takes a few frames; waiting avoids a flash of skeletons.
  if (isRestoring) return null;
  if (hasProfile) return <HomeNavigator />;
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    </Stack.Navigator>
  );
}
