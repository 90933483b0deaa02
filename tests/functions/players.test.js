import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Reason } from '../../functions/domain/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { db, readDocument } from '../support/db.js';
import { createRandomPosition, createUniqueId } from '../support/testData.js';
import { closeTestClients, createTestPlayer, createTestSession } from '../support/testPlayers.js';

after(closeTestClients);

const createProfile = ({ call }, nickname) =>
  call('createPlayerProfile', { nickname, county: 'TPE' });

test('createPlayerProfile stores the trimmed nickname and no undeclared field', async () => {
  const { id, call } = await createTestSession();
  const nickname = `陀螺${createUniqueId()}`;
  const player = await call('createPlayerProfile', {
    nickname: `\u3000${nickname} `,
    county: 'KHH',
    generations: ['X'],
    role: 'admin',
  });
  const expectedFields = {
    authSubject: id,
    nickname,
    avatarKey: null,
    county: 'KHH',
    countyChangedAt: null,
    generations: [],
    topCount: 0,
    topCounts: {},
    createdAt: player.createdAt,
  };
  assert.deepEqual(player, { id, ...expectedFields });
  assert.deepEqual(await readDocument(db, `players/${id}`), expectedFields);
});

test('a retry returns the stored player', async () => {
  const client = await createTestSession();
  const nickname = createUniqueId();
  const player = await createProfile(client, nickname);
  assert.deepEqual(await createProfile(client, nickname), player);
});

test('a second profile is refused and reserves no nickname', async () => {
  const nickname = createUniqueId();
  await assertRefusal(createProfile(await createTestPlayer(), nickname), Reason.PROFILE_EXISTS);
  assert.equal((await createTestPlayer({ nickname })).nickname, nickname);
});

test('case and full-width variants of a nickname are taken', async () => {
  const suffix = createUniqueId().slice(0, 10);
  await createTestPlayer({ nickname: `Blader${suffix}` });
  const client = await createTestSession();
  await assertRefusal(createProfile(client, `blader${suffix}`), Reason.NICKNAME_TAKEN);
  await assertRefusal(createProfile(client, `Ｂｌａｄｅｒ${suffix} `), Reason.NICKNAME_TAKEN);
});

test('one of two simultaneous claims of a nickname succeeds', async () => {
  const clients = await Promise.all([createTestSession(), createTestSession()]);
  const nickname = createUniqueId();
  const outcomes = await Promise.allSettled(
    clients.map((client) => createProfile(client, nickname)),
  );
  const results = outcomes.map(({ status, reason }) => reason?.details?.reason ?? status);
  assert.deepEqual(results.sort(), [Reason.NICKNAME_TAKEN, 'fulfilled']);
});

test('a nickname may contain a slash', async () => {
  const nickname = `a/${createUniqueId()}`;
  assert.equal((await createTestPlayer({ nickname })).nickname, nickname);
});

test('INVALID_INPUT names the field and the failed check', async () => {
  const { details } = await assertRefusal(
    createProfile(await createTestSession(), '陀'),
    Reason.INVALID_INPUT,
  );
  assert.deepEqual(details, { reason: Reason.INVALID_INPUT, field: 'nickname', type: 'minLength' });
});

test('a player without a profile cannot search', async () => {
  const { call } = await createTestSession();
  await assertRefusal(call('searchNearby', createRandomPosition()), Reason.PROFILE_REQUIRED);
});

test('declining discoverability counts as an answer', async () => {
  const { id } = await createTestPlayer({ isDiscoverable: false });
  const account = await readDocument(db, `accounts/${id}`);
  assert.deepEqual([account.isDiscoverable, account.hasAnsweredDiscoverability], [false, true]);
});

test('opting out deletes the stored position', async () => {
  const { id, call } = await createTestPlayer({ isDiscoverable: true });
  await call('searchNearby', createRandomPosition());
  assert.ok(await readDocument(db, `playerLocations/${id}`));
  await call('setDiscoverable', { isDiscoverable: false });
  assert.equal(await readDocument(db, `playerLocations/${id}`), undefined);
});
