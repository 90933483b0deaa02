import { DomainError, Reason } from '../domain/index.js';
import { writeReference } from '../media/mediaDocuments.js';
import { assertMediaAvailable } from '../media/mediaReferences.js';
import { getNicknameRef } from './getNicknameRef.js';

/** A retry with the same nickname returns the stored player and changes nothing. */
export async function createPlayerProfile(
  { db, playerId, nowMs },
  { nickname, county, avatarKey = null },
) {
  const playerRef = db.doc(`players/${playerId}`);
  const nicknameRef = getNicknameRef(db, nickname);

  return db.runTransaction(async (transaction) => {
    const [storedPlayer, reservation] = await transaction.getAll(playerRef, nicknameRef);
    if (reservation.get('playerId') === playerId) {
      return { id: playerId, ...storedPlayer.data() };
    }
    if (storedPlayer.exists) {
      throw new DomainError(
        Reason.PROFILE_EXISTS,
        `${playerRef.path} exists with another nickname.`,
      );
    }
    if (reservation.exists) {
      throw new DomainError(
        Reason.NICKNAME_TAKEN,
        `nickname "${nickname}" belongs to another player.`,
      );
    }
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
      reviewedVenueCount: 0,
      createdAt: nowMs,
    };
    transaction.create(playerRef, player);
    transaction.create(nicknameRef, { playerId });
    return { id: playerId, ...player };
  });
}
