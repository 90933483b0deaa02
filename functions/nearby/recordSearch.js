import { fuzzPosition } from '../domain/index.js';
import { assertProfileExists, assertSessionActive } from '../lib/callerAssertions.js';
import { getRateLimitRef, writeRateLimitedCall } from '../lib/enforceRateLimit.js';
import { getAccountRef, getLocationRef, getPlayerRef } from '../lib/playerRefs.js';
import { createLocationDocument } from './createLocationDocument.js';

const RATE_LIMIT_ACTION = 'searchNearby';

/**
 * Authorises the caller, applies the rate limit and stores the fuzzed `position` of a discoverable
 * player. It is one transaction, so a search in flight cannot restore a position after an opt-out,
 * a sign-out or a deletion.
 */
export function recordSearch({ db, playerId, sessionId, nowMs }, position) {
  return db.runTransaction(async (transaction) => {
    const [account, player, location, rateLimit] = await transaction.getAll(
      getAccountRef(db, playerId),
      getPlayerRef(db, playerId),
      getLocationRef(db, playerId),
      getRateLimitRef(db, playerId, RATE_LIMIT_ACTION),
    );
    assertSessionActive(account.data(), sessionId);
    assertProfileExists(player.data());
    writeRateLimitedCall({ transaction, playerId, nowMs }, RATE_LIMIT_ACTION, rateLimit);
    if (!account.get('isDiscoverable')) return;
    const fuzzedPosition = fuzzPosition(position, location.data());
    transaction.set(location.ref, createLocationDocument(player.data(), fuzzedPosition, nowMs));
  });
}
