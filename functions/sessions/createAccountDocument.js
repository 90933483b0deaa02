/** Returns the fields of a new `accounts` document. */
export function createAccountDocument() {
  return {
    activeSessionId: null,
    activeDeviceId: null,
    isDiscoverable: false,
    hasAnsweredDiscoverability: false,
    blockedPlayerIds: [],
  };
}
