import { GrpcStatus } from 'firebase-admin/firestore';
import { toBattle } from '../../../functions/battles/battleDocuments.js';
import * as battles from '../../../functions/battles/index.js';
import { ACTIVE_BATTLE_STATES, DomainError, SECOND_MS } from '../../../functions/domain/index.js';
import { createPlayerProfile } from '../../../functions/players/index.js';
import { createAccountDocument } from '../../../functions/sessions/createAccountDocument.js';
import { setPinnedTops } from '../../../functions/tops/index.js';
import { reviewVenue } from '../../../functions/venues/index.js';
import { writeDocuments } from '../../support/db.js';
import { buildTop, buildVenue, createSeededRandom } from '../../support/testData.js';
import { planAction } from './planAction.js';

const OPERATIONS_BY_NAME = { ...battles, setPinnedTops, reviewVenue };
const START_MS = Date.parse('2026-03-01T09:00:00+08:00');
const SESSION_ID = 'session';
const VENUE_COUNT = 6;
const TOPS_PER_PLAYER = 5;
const RETRY_PROBABILITY = 0.25;
const MAX_ATTEMPTS = 3;

const createIds = (prefix, length) => Array.from({ length }, (_id, index) => `${prefix}${index}`);

async function seedScenario(db, playerCount) {
  const playerIds = createIds('player', playerCount);
  const venueIds = createIds('venue', VENUE_COUNT);
  const topIdsByPlayerId = Object.fromEntries(
    playerIds.map((playerId) => [playerId, createIds(`${playerId}-top`, TOPS_PER_PLAYER)]),
  );
  const account = { ...createAccountDocument(), activeSessionId: SESSION_ID };
  const documentsByCollection = {
    accounts: playerIds.map((id) => ({ id, ...account })),
    venues: venueIds.map((id) => buildVenue({ lat: 25, lng: 121 }, { id })),
    tops: playerIds.flatMap((ownerId) =>
      topIdsByPlayerId[ownerId].map((id) => buildTop(ownerId, { id })),
    ),
  };
  for (const [collectionName, documents] of Object.entries(documentsByCollection)) {
    await writeDocuments(db, collectionName, documents);
  }
  for (const playerId of playerIds) {
    const caller = { db, playerId, nowMs: START_MS };
    await createPlayerProfile(caller, { nickname: playerId, county: 'LIE' });
  }
  return { playerIds, venueIds, topIdsByPlayerId };
}

/** Returns SUCCEEDED or the refusal's reason. Like a player, it retries an aborted transaction. */
async function callOperation(caller, action, attemptNumber = 1) {
  try {
    await OPERATIONS_BY_NAME[action.name](caller, action.input);
    return 'SUCCEEDED';
  } catch (error) {
    if (error instanceof DomainError) return error.reason;
    if (error.code !== GrpcStatus.ABORTED || attemptNumber === MAX_ATTEMPTS) throw error;
    return callOperation(caller, action, attemptNumber + 1);
  }
}

async function runAction(db, scenario) {
  const { docs } = await db.collection('battles').where('state', 'in', ACTIVE_BATTLE_STATES).get();
  const action = planAction({ ...scenario, battles: docs.map(toBattle) });
  const nowMs = START_MS + scenario.actionIndex * SECOND_MS;
  const caller = { db, playerId: action.playerId, sessionId: SESSION_ID, nowMs };
  const result = await callOperation(caller, action);
  // A lost response: the player sends the same request again.
  const isRetried = scenario.getRandom() < RETRY_PROBABILITY;
  return { ...action, result, retryResult: isRetried ? await callOperation(caller, action) : null };
}

/**
 * Runs `actionCount` actions, `concurrency` at a time, and returns each with its `result` and
 * `retryResult`. `seed` fixes the random numbers of each action; the interleaving varies.
 */
export async function runSimulation(db, { seed, playerCount, actionCount, concurrency }) {
  const scenario = await seedScenario(db, playerCount);
  const actionIndexes = Array(actionCount).keys();
  const actions = [];

  async function runWorker() {
    for (const actionIndex of actionIndexes) {
      const getRandom = createSeededRandom(`${seed}:${actionIndex}`);
      actions.push(await runAction(db, { ...scenario, actionIndex, getRandom }));
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  return actions;
}
