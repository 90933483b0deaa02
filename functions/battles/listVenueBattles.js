import { isBattleVisible, MAX_LISTED_VENUE_BATTLES } from '../domain/index.js';
import { readBlockedIds } from '../safety/blockDocuments.js';
import { getOpenBattlesQuery, toBattle } from './battleDocuments.js';

async function readParticipants(db, participantIds) {
  const players = await db.getAll(...participantIds.map((id) => db.doc(`players/${id}`)));
  return players
    .filter(({ exists }) => exists)
    .map((player) => ({
      id: player.id,
      nickname: player.get('nickname'),
      avatarKey: player.get('avatarKey'),
    }));
}

async function toListedBattle(db, battle) {
  const { id, type, generation, startAt, deadlineAt, maxPlayers, hostId } = battle;
  const participants = await readParticipants(db, battle.participantIds);
  return { id, type, generation, startAt, deadlineAt, maxPlayers, hostId, participants };
}

export async function listVenueBattles({ db, playerId, nowMs }, { venueId }) {
  const [{ docs }, blockedIds] = await Promise.all([
    getOpenBattlesQuery({ db, nowMs }, 'venueId', venueId).limit(MAX_LISTED_VENUE_BATTLES).get(),
    readBlockedIds({ db }, playerId),
  ]);
  const battles = await Promise.all(
    docs
      .map(toBattle)
      .filter((battle) => isBattleVisible(battle, { playerId, blockedIds }))
      .map((battle) => toListedBattle(db, battle)),
  );
  return { battles };
}
