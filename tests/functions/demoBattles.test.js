import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refreshBattles, seedBattles } from '../../dev/demoData/battles.mjs';
import { OPEN_BATTLES, PAST_BATTLES } from '../../dev/demoData/battleTable.mjs';
import { seedPlayerLocations } from '../../dev/demoData/playerLocations.mjs';
import { seedPlayers } from '../../dev/demoData/players.mjs';
import { getDemoPlayerId } from '../../dev/demoData/playerTable.mjs';
import { seedVenues } from '../../dev/demoData/venues.mjs';
import { confirmMatchResult, startBattle } from '../../functions/battles/index.js';
import { DAY_MS, getMatchesAwaitingPlayer } from '../../functions/domain/index.js';
import { getStatsRef } from '../../functions/stats/statsDocuments.js';
import { createIsolatedDb, readDocument } from '../support/db.js';
import { buildGenStats } from '../support/testData.js';

const playerId = getDemoPlayerId('xiaoyu');
const db = createIsolatedDb();
const nowMs = Date.now();
const context = { db, nowMs };
await seedPlayers(context);
await seedVenues(context);
await seedPlayerLocations(context);
// Replaces the demo history, which is slow to seed and ends with this streak.
const { id: _id, ...burstStats } = buildGenStats({ playerId, generation: 'BURST', streak: 2 });
await getStatsRef(db, playerId, 'BURST').set(burstStats);
await seedBattles(context);

async function readBattles() {
  const { docs } = await db.collection('battles').get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

const battles = await readBattles();
const ownBattles = battles.filter(({ participantIds }) => participantIds.includes(playerId));

test('each demo battle reaches the state of its row', () => {
  assert.deepEqual(
    Object.fromEntries(battles.map(({ id, state }) => [id, state])),
    Object.fromEntries(
      [...OPEN_BATTLES, ...PAST_BATTLES].map(({ id, state = 'OPEN' }) => [id, state]),
    ),
  );
});

test('the main test login has one battle in each state except STARTED', () => {
  assert.deepEqual(ownBattles.map(({ state }) => state).sort(), [
    'AWAITING_CONFIRM',
    'CANCELLED',
    'COMPLETED',
    'DISPUTED',
    'EXPIRED',
    'OPEN',
  ]);
});

test("the main test login's open battle is upcoming", () => {
  assert.ok(ownBattles.find(({ state }) => state === 'OPEN').startAt > nowMs);
});

test('the main test login has a pending invitation', async () => {
  const invitation = await readDocument(db, `invitations/demo-battle-daan-instant_${playerId}`);
  assert.equal(invitation.status, 'PENDING');
});

test('confirming the awaiting result gives 25 points and a BURST streak of 3', async () => {
  const battle = ownBattles.find(({ state }) => state === 'AWAITING_CONFIRM');
  const [match] = getMatchesAwaitingPlayer(battle, playerId);
  await confirmMatchResult(
    { db, playerId, nowMs },
    { battleId: battle.id, matchResultId: match.id },
  );
  const { points, streak } = (await getStatsRef(db, playerId, 'BURST').get()).data();
  assert.deepEqual({ points, streak }, { points: burstStats.points + 25, streak: 3 });
});

test('a refresh changes nothing while the battles are open', async () => {
  const battlesBefore = await readBattles();
  await refreshBattles(context);
  assert.deepEqual(await readBattles(), battlesBefore);
});

test('a refresh recreates the open battles that passed their deadline', async () => {
  const laterMs = nowMs + 2 * DAY_MS;
  await refreshBattles({ db, nowMs: laterMs });
  for (const { id } of OPEN_BATTLES) {
    assert.ok((await readDocument(db, `battles/${id}`)).deadlineAt > laterMs, id);
  }
});

test('a refresh keeps a started battle and adds an open successor', async () => {
  const battleId = 'demo-battle-taichung';
  const { hostId, createdAt } = await readDocument(db, `battles/${battleId}`);
  await startBattle({ db, playerId: hostId, nowMs: createdAt }, { battleId });
  await refreshBattles({ db, nowMs: createdAt });
  assert.equal((await readDocument(db, `battles/${battleId}`)).state, 'STARTED');
  assert.equal((await readDocument(db, `battles/${battleId}-2`)).state, 'OPEN');
});
