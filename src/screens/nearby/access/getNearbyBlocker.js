/** Returns what must happen before a search can run, or null when nothing blocks it. */
export function getNearbyBlocker({ account, locationAccess }) {
  if (!account || !locationAccess) return 'LOADING';
  if (!account.hasAnsweredDiscoverability) return 'INTRODUCTION';
  // With the services off, iOS also reports the permission as denied.
  if (!locationAccess.hasServicesEnabled) return 'SERVICES_OFF';
  if (!locationAccess.isGranted) return locationAccess.canAskAgain ? 'NOT_GRANTED' : 'DENIED';
  return null;
}
