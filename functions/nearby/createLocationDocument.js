/** Returns a `playerLocations` document. `fuzzedPosition` is a result of `fuzzPosition`. */
export function createLocationDocument(
  { nickname, avatarKey, generations },
  fuzzedPosition,
  nowMs,
) {
  return { ...fuzzedPosition, locationUpdatedAt: nowMs, nickname, avatarKey, generations };
}
