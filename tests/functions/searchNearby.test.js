import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  getDestination,
  getGridCell,
  HOUR_MS,
  MINUTE_MS,
  Reason,
} from '../../functions/domain/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { db, readDocument, writeDocuments } from '../support/db.js';
import {
  buildBattle,
  buildPlayerLocation,
  buildVenue,
  createRandomPosition,
} from '../support/testData.js';
import { closeTestClients, createTestPlayer } from '../support/testPlayers.js';

after(closeTestClients);

const getIds = (items) => items.map(({ id }) => id);

async function createPlayerAt(position) {
  const player = await createTestPlayer({ isDiscoverable: true });
  await player.call('searchNearby', position);
  return player;
}

async function searchAsNewPlayer(position) {
  return (await createTestPlayer()).call('searchNearby', position);
}

test('acceptance check 2: a player 2 km away is in the 1–3 km bucket, without raw coordinates', async () => {
  const center = createRandomPosition();
  const rawPosition = getDestination(center, 2000, 70);
  const { id, nickname } = await createPlayerAt(rawPosition);

  const result = await searchAsNewPlayer(center);

  const location = await readDocument(db, `playerLocations/${id}`);
  const { fuzzLat, fuzzLng } = location;
  assert.deepEqual(result.players, [
    {
      id,
      nickname,
      avatarKey: null,
      generations: [],
      fuzzLat,
      fuzzLng,
      distanceBucket: 'FROM_1_TO_3_KM',
    },
  ]);
  const documents = await db.getAll(db.doc(`players/${id}`), db.doc(`accounts/${id}`));
  const serialized = JSON.stringify([
    result,
    location,
    documents.map((snapshot) => snapshot.data()),
  ]);
  assert.ok(!serialized.includes(String(rawPosition.lat)));
  assert.ok(!serialized.includes(String(rawPosition.lng)));
});

test('acceptance check 3: a player and a venue 6 km away are not listed', async () => {
  const center = createRandomPosition();
  // At 45° both are inside the query's bounding box, so only the haversine excludes them.
  const distantPosition = getDestination(center, 6000, 45);
  const nearVenue = buildVenue(getDestination(center, 4990, 90));
  await createPlayerAt(distantPosition);
  await writeDocuments(db, 'venues', [nearVenue, buildVenue(distantPosition)]);

  const { players, venues, isTruncated } = await searchAsNewPlayer(center);

  assert.deepEqual(players, []);
  assert.deepEqual(getIds(venues), [nearVenue.id]);
  assert.equal(isTruncated, false);
});

test('the caller is never listed', async () => {
  const center = createRandomPosition();
  const { call } = await createPlayerAt(center);
  assert.deepEqual((await call('searchNearby', center)).players, []);
});

test('a search stores no position before the player agrees', async () => {
  const { id, call } = await createTestPlayer();
  await call('searchNearby', createRandomPosition());
  assert.equal(await readDocument(db, `playerLocations/${id}`), undefined);
});

test('moving inside a grid cell keeps the fuzzed point and renews the last-seen time', async () => {
  const { center } = getGridCell(createRandomPosition());
  const { id, call } = await createPlayerAt(center);
  const firstLocation = await readDocument(db, `playerLocations/${id}`);
  const { searchedAt } = await call('searchNearby', getDestination(center, 200, 10));
  assert.deepEqual(await readDocument(db, `playerLocations/${id}`), {
    ...firstLocation,
    locationUpdatedAt: searchedAt,
  });
});

test('a search that arrives after sign-out does not restore the position', async () => {
  const position = createRandomPosition();
  const { id, call } = await createPlayerAt(position);
  await call('endSession');
  await assertRefusal(call('searchNearby', position), Reason.SESSION_REVOKED);
  assert.equal(await readDocument(db, `playerLocations/${id}`), undefined);
});

test('only players seen within 30 minutes are listed', async () => {
  const center = createRandomPosition();
  const [recent, stale] = [25, 31].map((ageMinutes) =>
    buildPlayerLocation(center, { locationUpdatedAt: Date.now() - ageMinutes * MINUTE_MS }),
  );
  await writeDocuments(db, 'playerLocations', [recent, stale]);
  assert.deepEqual(getIds((await searchAsNewPlayer(center)).players), [recent.id]);
});

test('a hidden venue is not listed', async () => {
  const center = createRandomPosition();
  await writeDocuments(db, 'venues', [buildVenue(center, { status: 'HIDDEN' })]);
  assert.deepEqual((await searchAsNewPlayer(center)).venues, []);
});

test('a venue lists its open battles soonest first, without participant ids', async () => {
  const center = createRandomPosition();
  const venue = buildVenue(getDestination(center, 1200, 200));
  const nowMs = Date.now();
  const instant = buildBattle(venue);
  const scheduled = buildBattle(venue, {
    type: 'SCHEDULED',
    startAt: nowMs + HOUR_MS,
    deadlineAt: nowMs + 2 * HOUR_MS,
  });
  const unlistedBattles = [
    buildBattle(venue, { state: 'STARTED' }),
    buildBattle(venue, { deadlineAt: nowMs - 1 }),
    buildBattle(buildVenue(center)),
  ];
  await writeDocuments(db, 'venues', [venue]);
  await writeDocuments(db, 'battles', [scheduled, instant, ...unlistedBattles]);

  const { venues } = await searchAsNewPlayer(center);

  const openBattles = [instant, scheduled].map(({ id, type, startAt, deadlineAt }) => ({
    id,
    type,
    generation: 'X',
    startAt,
    deadlineAt,
    participantCount: 1,
    maxPlayers: 4,
  }));
  const { id, name, lat, lng, reviewCounts } = venue;
  assert.deepEqual(venues, [
    { id, name, lat, lng, distanceMeters: 1200, reviewCounts, openBattles },
  ]);
});

test('out-of-range and wrong-typed coordinates get INVALID_INPUT', async () => {
  const { call } = await createTestPlayer();
  for (const input of [
    { lat: 90.1, lng: 0 },
    { lat: 0, lng: -180.1 },
    { lat: '25', lng: 121 },
    { lat: 25 },
  ]) {
    await assertRefusal(call('searchNearby', input), Reason.INVALID_INPUT);
  }
});

test('the poles and the antimeridian are valid positions', async () => {
  const { call } = await createTestPlayer({ isDiscoverable: true });
  for (const position of [
    { lat: 90, lng: 180 },
    { lat: -90, lng: -180 },
    { lat: 0, lng: 180 },
  ]) {
    assert.deepEqual((await call('searchNearby', position)).venues, []);
  }
});

test('the search after 300 in an hour gets RATE_LIMITED with retryAt', async () => {
  const { id, call } = await createTestPlayer();
  const firstCallMs = Date.now() - 30 * MINUTE_MS;
  await db.doc(`rateLimits/${id}_searchNearby`).set({ callTimes: Array(299).fill(firstCallMs) });
  await call('searchNearby', createRandomPosition());
  const { details } = await assertRefusal(
    call('searchNearby', createRandomPosition()),
    Reason.RATE_LIMITED,
  );
  assert.equal(details.retryAt, firstCallMs + HOUR_MS);
});
