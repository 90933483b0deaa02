import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { setFirestoreOnline } from '../api/firestore';

/** Tells TanStack Query and Firestore when the device is online and the app is in the foreground. */
export function useDeviceStateSync(firebase) {
  useEffect(() => {
    // NetInfo's reachability probe contacts a third party, and only `isConnected` is used.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    onlineManager.setEventListener((setOnline) =>
      NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
    );
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) => {
        setFocused(state === 'active');
        // iOS sends no network events while the app is in the background.
        if (state === 'active') NetInfo.refresh();
      });
      return () => subscription.remove();
    });
    return onlineManager.subscribe((isOnline) => setFirestoreOnline(firebase, isOnline));
  }, [firebase]);
}
