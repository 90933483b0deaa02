import { onlineManager, useMutation } from '@tanstack/react-query';

import { endSession } from '../api/sessionApi';
import { isConnectionError } from '../lib/errors';
import { useServices } from '../services/ServicesContext';
import { signOutLocally } from './signOutLocally';

/** Identifies the mutation that revokes this device's own session, which needs no notice. */
export const SESSION_ENDING_MUTATION_KEY = ['endOwnSession'];

/** Resolves to false if the server cannot be reached. */
async function tryEndSession(firebase) {
  if (!onlineManager.isOnline()) return false;
  try {
    await endSession(firebase);
    return true;
  } catch (error) {
    if (isConnectionError(error)) return false;
    throw error;
  }
}

/** Without a connection it signs out on the device only, and says that the position remains. */
export function useSignOut() {
  const { firebase } = useServices();
  return useMutation({
    mutationKey: SESSION_ENDING_MUTATION_KEY,
    mutationFn: async () => {
      const hasEndedOnServer = await tryEndSession(firebase);
      await signOutLocally(firebase, hasEndedOnServer ? null : 'SIGNED_OUT_OFFLINE');
    },
  });
}
