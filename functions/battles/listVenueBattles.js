import { isBattleVisible, MAX_LISTED_VENUE_BATTLES } from '../domain/index.js';
import { enforceRateLimit } from '../lib/enforceRateLimit.js';
import { getPlayerRef } from '../lib/playerRefs.js';
import { readBlockedIds } from '../safety/blockDocuments.js';
import { getOpenBattlesQuery, toBattle } from './battleDocuments.js';

/** Maps the id of each existing participant of `battles` to `{ id, nickname, avatarKey, generations }`. */
async function readParticipantsById(db, battles) {
  const playerIds = [...new Set(battles.flatMap(({ participantIds }) => participantIds))];
  if (playerIds.length === 0) return new Map();
  const players = await db.getAll(...playerIds.map((id) => getPlayerRef(db, id)), {
    fieldMask: ['nickname', 'avatarKey', 'generations'],
  });
  return new Map(
    players
      .filter(({ exists }) => exists)
      .map((player) => [player.id, { id: player.id, ...player.data() }]),
  );
}

function toListedBattle(battle, participantsById) {
  const { id, type, generation, startAt, deadlineAt, maxPlayers, hostId } = battle;
  const participants = battle.participantIds.flatMap(
    (playerId) => participantsById.get(playerId) ?? [],
  );
  return { id, type, generation, startAt, deadlineAt, maxPlayers, hostId, participants };
}

/** Rate limited, because listing every venue would give a player's whole schedule. */
export async function listVenueBattles(caller, { venueId }) {
  const { db, playerId } = caller;
  const [{ docs }, blockedIds] = await Promise.all([
    getOpenBattlesQuery(caller, 'venueId', venueId).limit(MAX_LISTED_VENUE_BATTLES).get(),
    readBlockedIds(caller, playerId),
    enforceRateLimit(caller, 'listVenueBattles'),
  ]);
  const battles = docs
    .map(toBattle)
    .filter((battle) => isBattleVisible(battle, { playerId, blockedIds }));
  const participantsById = await readParticipantsById(db, battles);
  return { battles: battles.map((battle) => toListedBattle(battle, participantsById)) };
}
