import { BADGE_CODES, GENERATIONS } from '../domain/index.js';
import { getLocationRef, getPlayerRef } from '../lib/playerRefs.js';
import { getBadgeRef, getStatsRef } from './statsDocuments.js';

/**
 * Returns `{ playerId, player, hasLocation, statsList, badgeCodes }`, or null when the profile does
 * not exist.
 */
export async function readPlayerProgress({ db, transaction }, playerId) {
  const [player, location, ...snapshots] = await transaction.getAll(
    getPlayerRef(db, playerId),
    getLocationRef(db, playerId),
    ...GENERATIONS.map((generation) => getStatsRef(db, playerId, generation)),
    ...BADGE_CODES.map((code) => getBadgeRef(db, playerId, code)),
  );
  if (!player.exists) return null;

  const getDocuments = (collectionName) =>
    snapshots
      .filter(({ exists, ref }) => exists && ref.parent.id === collectionName)
      .map((snapshot) => snapshot.data());
  return {
    playerId,
    player: player.data(),
    hasLocation: location.exists,
    statsList: getDocuments('genStats'),
    badgeCodes: getDocuments('badges').map(({ code }) => code),
  };
}
