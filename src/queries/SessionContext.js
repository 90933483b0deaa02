import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** Returns `{ playerId, sessionId }`, which is constant for the lifetime of a signed-in screen. */
export function useSession() {
  return useContext(SessionContext);
}
