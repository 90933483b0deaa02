import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, MINUTE_MS, RATE_LIMITS, Reason } from '../../functions/domain/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { db, readDocument, writeDocuments } from '../support/db.js';
import { buildBattleInput } from '../support/testBattles.js';
import { buildGenStats, buildPlayerLocation } from '../support/testData.js';
import { closeTestClients, createTestPlayer } from '../support/testPlayers.js';
import { createTestVenue } from '../support/testVenues.js';

after(closeTestClients);
const createPlayers = () => Promise.all([1, 2].map(() => createTestPlayer({ county: 'LIE' })));
const [players, venue] = await Promise.all([createPlayers(), createTestVenue()]);
const createBattle = (player, overrides) =>
  player.call('createBattle', buildBattleInput(venue, overrides));
const readStats = ({ id }) => readDocument(db, `genStats/${id}_BURST`);

async function submitHostWin(host, guest) {
  const { id: battleId } = await createBattle(host, { generation: 'BURST', startAt: null });
  await guest.call('joinBattle', { battleId });
  await host.call('startBattle', { battleId });
  const matchResults = [{ winnerId: host.id, loserId: guest.id }];
  await host.call('submitMatchResults', { battleId, matchResults });
  return battleId;
}

test('acceptance check 5: a start 10 minutes ahead is refused, and 1 hour ahead is OPEN', async () => {
  const scheduleBattle = (startAt) => createBattle(players[0], { type: 'SCHEDULED', startAt });
  await assertRefusal(scheduleBattle(Date.now() + 10 * MINUTE_MS), Reason.START_TOO_SOON);
  const startAt = Date.now() + HOUR_MS;
  const { id, ...battle } = await scheduleBattle(startAt);
  assert.deepEqual(
    [battle.state, battle.startAt, battle.deadlineAt],
    ['OPEN', startAt, startAt + HOUR_MS],
  );
  assert.deepEqual(await readDocument(db, `battles/${id}`), battle);
});

test('acceptance check 6: a confirmed win on a BURST streak of 2 gives 25 points and streak 3', async () => {
  const [host, guest] = await createPlayers();
  await writeDocuments(db, 'genStats', [
    buildGenStats({ playerId: host.id, generation: 'BURST', points: 40, wins: 2, streak: 2 }),
  ]);
  const battleId = await submitHostWin(host, guest);
  await guest.call('confirmMatchResult', { battleId, matchResultId: '0' });

  const { points, streak } = await readStats(host);
  const { state, outcomes } = await readDocument(db, `battles/${battleId}`);
  assert.deepEqual([state, points, streak], ['COMPLETED', 65, 3]);
  assert.equal(outcomes[host.id].pointsAfter, 65);
});

test('acceptance check 7: a disputed result makes the battle DISPUTED and changes no stats', async () => {
  const [host, guest] = players;
  const battleId = await submitHostWin(host, guest);
  await guest.call('disputeMatchResult', { battleId, matchResultId: '0' });
  const { state, outcomes, deadlineAt } = await readDocument(db, `battles/${battleId}`);
  assert.deepEqual([state, outcomes, deadlineAt], ['DISPUTED', null, null]);
  assert.deepEqual(await Promise.all(players.map(readStats)), [undefined, undefined]);
});

test('a battle is listed with its participants from creation until it is cancelled', async () => {
  const [[host, guest], listedVenue] = [players, await createTestVenue()];
  const listBattles = () => guest.call('listVenueBattles', { venueId: listedVenue.id });
  const {
    id: battleId,
    startAt,
    deadlineAt,
  } = await createBattle(host, { venueId: listedVenue.id });
  await writeDocuments(db, 'playerLocations', [buildPlayerLocation(listedVenue, { id: guest.id })]);
  await host.call('invitePlayer', { battleId, inviteeId: guest.id });
  for (const name of ['declineInvitation', 'joinBattle', 'leaveBattle']) {
    await guest.call(name, { battleId });
  }
  const { generations } = await readDocument(db, `players/${host.id}`);
  assert.deepEqual((await listBattles()).battles, [
    {
      id: battleId,
      type: 'INSTANT',
      generation: 'X',
      startAt,
      deadlineAt,
      maxPlayers: 4,
      hostId: host.id,
      participants: [{ id: host.id, nickname: host.nickname, avatarKey: null, generations }],
    },
  ]);
  await host.call('cancelBattle', { battleId });
  assert.deepEqual(await listBattles(), { battles: [] });
});

for (const overrides of [
  { maxPlayers: 1 },
  { maxPlayers: 9 },
  { maxPlayers: 2.5 },
  { generation: 'Z' },
  { type: 'SCHEDULED' },
  { previousBattleId: '' },
]) {
  test(`createBattle refuses ${JSON.stringify(overrides)}`, () =>
    assertRefusal(createBattle(players[0], overrides), Reason.INVALID_INPUT));
}

for (const matchResults of [null, 'text', [null], [{ winnerId: 1 }], [{ constructor: 'a' }]]) {
  test(`submitMatchResults refuses matchResults=${JSON.stringify(matchResults)}`, () =>
    assertRefusal(
      players[0].call('submitMatchResults', { battleId: 'unknown', matchResults }),
      Reason.INVALID_INPUT,
    ));
}

test('refuses an unknown battle', () =>
  assertRefusal(players[0].call('joinBattle', { battleId: 'unknown' }), Reason.BATTLE_NOT_FOUND));

test('listVenueBattles is rate limited', async () => {
  const player = await createTestPlayer();
  const callTimes = Array(RATE_LIMITS.listVenueBattles[0].maxCalls - 1).fill(Date.now());
  await db.doc(`rateLimits/${player.id}_listVenueBattles`).set({ callTimes });
  const listBattles = () => player.call('listVenueBattles', { venueId: 'unknown' });
  assert.deepEqual(await listBattles(), { battles: [] });
  await assertRefusal(listBattles(), Reason.RATE_LIMITED);
});
