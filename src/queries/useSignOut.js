import { onlineManager, useMutation } from '@tanstack/react-query';

import { endSession } from '../api/sessionApi';
import { useServices } from '../services/ServicesContext';
import { signOutLocally } from './signOutLocally';

/** Identifies mutations that revoke this device's own session, which needs no notice. */
export const SESSION_ENDING_MUTATION_KEY = ['endOwnSession'];

/** Offline it signs out on the device only, and the stored position expires by itself. */
export function useSignOut() {
  const { firebase } = useServices();
  return useMutation({
    mutationKey: SESSION_ENDING_MUTATION_KEY,
    mutationFn: async () => {
      if (onlineManager.isOnline()) await endSession(firebase);
      await signOutLocally(firebase);
    },
  });
}
