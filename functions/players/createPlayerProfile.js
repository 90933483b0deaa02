import { DomainError, Reason } from '../domain/index.js';
import { getNicknameRef } from './getNicknameRef.js';

/** A retry with the same nickname returns the stored player and changes nothing. */
export async function createPlayerProfile({ db, playerId, nowMs }, { nickname, county }) {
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
    const player = {
      authSubject: playerId,
      nickname,
      avatarKey: null,
      county,
      countyChangedAt: null,
      generations: [],
      createdAt: nowMs,
    };
    transaction.create(playerRef, player);
    transaction.create(nicknameRef, { playerId });
    return { id: playerId, ...player };
  });
}
