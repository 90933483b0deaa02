import { DomainError, Reason } from '../domain/index.js';
import { getPlayerRef } from '../lib/playerRefs.js';
import { runCallerTransaction } from '../lib/runCallerTransaction.js';
import { writeReference } from '../media/mediaDocuments.js';
import { assertMediaAvailable } from '../media/mediaReferences.js';
import { getNicknameRef } from './getNicknameRef.js';
import { assertNicknameAvailable } from './profileDocuments.js';

/** A retry with the same nickname returns the stored player and changes nothing. */
export async function createPlayerProfile(caller, { nickname, county, avatarKey = null }) {
  const { db, playerId, nowMs } = caller;
  const playerRef = getPlayerRef(db, playerId);
  const nicknameRef = getNicknameRef(db, nickname);

  return runCallerTransaction(caller, async ({ transaction }) => {
    const [storedPlayer, reservation] = await transaction.getAll(playerRef, nicknameRef);
    if (reservation.get('playerId') === playerId) {
      return { id: playerId, ...storedPlayer.data() };
    }
    if (storedPlayer.exists) {
      throw new DomainError(
        Reason.PROFILE_EXISTS,
        "The caller's profile exists with another nickname.",
      );
    }
    assertNicknameAvailable(reservation);
    if (avatarKey) {
      await assertMediaAvailable({ db, transaction, playerId }, avatarKey);
      writeReference({ db, transaction }, avatarKey, playerRef.path);
    }
    const player = {
      authSubject: playerId,
      nickname,
      avatarKey,
      county,
      countyChangedAt: null,
      generations: [],
      topCount: 0,
      topCounts: {},
      createdAt: nowMs,
    };
    transaction.create(playerRef, player);
    transaction.create(nicknameRef, { playerId });
    return { id: playerId, ...player };
  });
}
