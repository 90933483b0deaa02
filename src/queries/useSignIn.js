import { useEffect } from 'react';

import {
  claimSession,
  hasUnclaimedGoogleSignIn,
  signInWithGoogleToken,
  signOutOfFirebase,
} from '../api/sessionApi';
import { useServices } from '../services/ServicesContext';
import { storeSession } from '../store/sessionStore';
import { useOnlineMutation } from './useOnlineMutation';

export function useSignIn() {
  const { firebase, googleSignIn, getDeviceId } = useServices();

  const claim = useOnlineMutation(
    async (_firebase, { shouldRevokeActiveSession = false } = {}) =>
      claimSession(firebase, { deviceId: await getDeviceId(), shouldRevokeActiveSession }),
    { onSuccess: (session) => session && storeSession(session) },
  );

  const authentication = useOnlineMutation(async () => {
    const idToken = await googleSignIn.requestIdToken();
    const isCancelled = idToken === null;
    if (isCancelled) return;
    await signInWithGoogleToken(firebase, idToken);
    claim.mutate();
  });

  const resumeClaim = claim.mutate;
  useEffect(() => {
    hasUnclaimedGoogleSignIn(firebase).then(
      (isUnclaimed) => isUnclaimed && resumeClaim(),
      // Without a connection nothing can be resumed, and the button starts over.
      () => {},
    );
  }, [firebase, resumeClaim]);

  return {
    isPending: authentication.isPending || claim.isPending,
    isActiveOnOtherDevice: claim.isSuccess && claim.data === null,
    signIn: () => authentication.mutate(),
    revokeOtherSession: () => claim.mutate({ shouldRevokeActiveSession: true }),
    cancelSignIn: () => {
      claim.reset();
      signOutOfFirebase(firebase);
    },
  };
}
