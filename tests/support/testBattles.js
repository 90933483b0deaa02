import * as battles from '../../functions/battles/index.js';
import { DomainError } from '../../functions/domain/index.js';
import { toHttpsError } from '../../functions/lib/toHttpsError.js';
import { createIsolatedDb, readDocument } from './db.js';
import { createUniqueId } from './testData.js';
import { createTestProfiles } from './testStats.js';
import { createTestVenue } from './testVenues.js';

const OPERATIONS_BY_NAME = { ...battles };

/** The input of `createBattle`. */
export function buildBattleInput(venue, overrides) {
  return {
    battleId: createUniqueId(),
    venueId: venue.id,
    type: 'INSTANT',
    generation: 'X',
    maxPlayers: 4,
    ...overrides,
  };
}

/** Returns `SUCCEEDED` or the refusal's reason for each of `calls`. */
export async function getCallResults(calls) {
  const results = await Promise.allSettled(calls);
  return results.map(({ status, reason: error }) =>
    status === 'fulfilled' ? 'SUCCEEDED' : (error.details?.reason ?? error.message),
  );
}

/**
 * An isolated project with a venue, `playerCount` profiles and the id of one battle. `call` runs an
 * operation on that battle at `clock.nowMs`, which a test can advance.
 */
export async function createBattleFixture(playerCount = 3) {
  const db = createIsolatedDb();
  const clock = { nowMs: Date.now() };
  const battleId = createUniqueId();
  const [venue, playerIds] = await Promise.all([
    createTestVenue({}, db),
    createTestProfiles(db, playerCount),
  ]);
  const [hostId, guestId, otherId] = playerIds;

  const call = (playerId, name, input) =>
    OPERATIONS_BY_NAME[name]({ db, playerId, nowMs: clock.nowMs }, { battleId, ...input }).catch(
      (error) => {
        throw error instanceof DomainError ? toHttpsError(error) : error;
      },
    );
  const createBattle = (playerId, overrides) =>
    call(playerId, 'createBattle', buildBattleInput(venue, overrides));

  async function openBattle(guestIds = [], overrides = {}) {
    const battle = await createBattle(hostId, { battleId, ...overrides });
    for (const playerId of guestIds) await call(playerId, 'joinBattle');
    return battle;
  }

  async function startBattle(guestIds = [guestId]) {
    await openBattle(guestIds);
    await call(hostId, 'startBattle');
  }

  /** Starts the battle with every player and submits `[winnerId, loserId]` pairs. */
  async function playBattle(matches = [[hostId, guestId]]) {
    await startBattle(playerIds.slice(1));
    const matchResults = matches.map(([winnerId, loserId]) => ({ winnerId, loserId }));
    await call(hostId, 'submitMatchResults', { matchResults });
  }

  return {
    ...{ db, clock, venue, battleId, playerIds, hostId, guestId, otherId },
    ...{ call, createBattle, openBattle, startBattle, playBattle },
    readBattle: (id = battleId) => readDocument(db, `battles/${id}`),
    readStats: (playerId) => readDocument(db, `genStats/${playerId}_X`),
  };
}
