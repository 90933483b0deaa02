/** Each account has its own query client, so "own" keys need no player id. */
export const queryKeys = {
  session: (sessionId) => ['session', sessionId],
  account: () => ['account'],
  ownPlayer: () => ['ownPlayer'],
  locationAccess: () => ['locationAccess'],
  nearby: () => ['nearby'],
  ownTops: () => ['ownTops'],
};
