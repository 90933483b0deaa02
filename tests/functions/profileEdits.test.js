import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getNextCountyChangeAt, RATE_LIMITS, Reason } from '../../functions/domain/index.js';
import { changeCounty } from '../../functions/players/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { createIsolatedDb, db, readDocument } from '../support/db.js';
import { getCallResults } from '../support/testBattles.js';
import { createRandomPosition, createUniqueId } from '../support/testData.js';
import { MEDIA_URL, uploadPhoto } from '../support/testMedia.js';
import { closeTestClients, createTestPlayer } from '../support/testPlayers.js';
import { createTestProfiles, scoreTestBattle } from '../support/testStats.js';

after(closeTestClients);

const updateProfile = (player, changes) =>
  player.call('updatePlayerProfile', { nickname: player.nickname, avatarKey: null, ...changes });
const scoreWin = (targetDb, playerId, generation = 'WOOD') =>
  scoreTestBattle(targetDb, { generation, matches: [[playerId, createUniqueId()]] });

test('the profile, the leaderboards and the radar follow an edit', async () => {
  const player = await createTestPlayer({ county: 'LIE', isDiscoverable: true });
  await player.call('searchNearby', createRandomPosition());
  await scoreWin(db, player.id);
  const changes = { nickname: createUniqueId(), avatarKey: await uploadPhoto(player) };
  await updateProfile(player, changes);
  await updateProfile(player, changes);
  for (const path of [
    `players/${player.id}`,
    `genStats/${player.id}_WOOD`,
    `playerLocations/${player.id}`,
  ]) {
    const { nickname, avatarKey } = await readDocument(db, path);
    assert.deepEqual({ nickname, avatarKey }, changes, path);
  }
  await db.doc(`genStats/${player.id}_WOOD`).delete();
});

test('a rename frees the previous nickname and reserves the new one', async () => {
  const [player, other] = await Promise.all([createTestPlayer(), createTestPlayer()]);
  const nickname = `a${createUniqueId()}`;
  await updateProfile(player, { nickname });
  await updateProfile(player, { nickname: nickname.toUpperCase() });
  await assertRefusal(updateProfile(other, { nickname }), Reason.NICKNAME_TAKEN);
  assert.equal(
    (await updateProfile(other, { nickname: player.nickname })).nickname,
    player.nickname,
  );
});

test('a replaced avatar is deleted', async () => {
  const player = await createTestPlayer();
  const avatarKey = await uploadPhoto(player);
  await updateProfile(player, { avatarKey });
  await updateProfile(player, { avatarKey: null });
  assert.equal((await fetch(`${MEDIA_URL}/${avatarKey}`)).status, 404);
});

test("refuses another player's photo and an omitted avatarKey", async () => {
  const [player, other] = await Promise.all([createTestPlayer(), createTestPlayer()]);
  await assertRefusal(
    updateProfile(player, { avatarKey: await uploadPhoto(other) }),
    Reason.NOT_OWNER,
  );
  await assertRefusal(
    player.call('updatePlayerProfile', { nickname: player.nickname }),
    Reason.INVALID_INPUT,
  );
});

test('edits have a daily limit, which a retry does not use', async () => {
  const player = await createTestPlayer();
  const callTimes = Array(RATE_LIMITS.updatePlayerProfile[0].maxCalls).fill(Date.now());
  await db.doc(`rateLimits/${player.id}_updatePlayerProfile`).set({ callTimes });
  await updateProfile(player);
  await assertRefusal(updateProfile(player, { nickname: createUniqueId() }), Reason.RATE_LIMITED);
});

test('acceptance check 8: a second county change is refused with the date one month on', async () => {
  const player = await createTestPlayer();
  const { countyChangedAt } = await player.call('changeCounty', { county: 'KHH' });
  const { details } = await assertRefusal(
    player.call('changeCounty', { county: 'TPE' }),
    Reason.COUNTY_LOCKED,
  );
  assert.equal(details.nextChangeAt, getNextCountyChangeAt(countyChangedAt));
  assert.equal(
    (await player.call('changeCounty', { county: 'KHH' })).countyChangedAt,
    countyChangedAt,
  );
});

test('choosing the current county starts no lock', async () => {
  const player = await createTestPlayer();
  assert.equal(
    (await player.call('changeCounty', { county: player.county })).countyChangedAt,
    null,
  );
});

test('one of two simultaneous county changes succeeds', async () => {
  const player = await createTestPlayer();
  const results = await getCallResults(
    ['KHH', 'TXG'].map((county) => player.call('changeCounty', { county })),
  );
  assert.deepEqual(results.sort(), [Reason.COUNTY_LOCKED, 'SUCCEEDED']);
});

test('the lock ends exactly one month later in Taiwan time', async () => {
  const isolatedDb = createIsolatedDb();
  const [playerId] = await createTestProfiles(isolatedDb, 1);
  const changeAt = (time, county) =>
    changeCounty({ db: isolatedDb, playerId, nowMs: Date.parse(`${time}+08:00`) }, { county });
  await changeAt('2027-01-31T03:00', 'KHH');
  await assert.rejects(changeAt('2027-02-28T02:59:59.999', 'TXG'), {
    reason: Reason.COUNTY_LOCKED,
  });
  assert.equal((await changeAt('2027-02-28T03:00', 'TXG')).county, 'TXG');
});

test('every genStats document follows a county change during a scoring', async () => {
  const isolatedDb = createIsolatedDb();
  const [playerId] = await createTestProfiles(isolatedDb, 1);
  await scoreWin(isolatedDb, playerId);
  await Promise.all([
    scoreWin(isolatedDb, playerId, 'X'),
    changeCounty({ db: isolatedDb, playerId, nowMs: Date.now() }, { county: 'KHH' }),
  ]);
  const { docs } = await isolatedDb.collection('genStats').get();
  assert.deepEqual(
    docs.map((stats) => stats.get('county')),
    ['KHH', 'KHH'],
  );
});
