import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countOperations } from '../../benchmarks/support/countOperations.js';
import {
  getDestination,
  getDistanceMeters,
  MAX_NEARBY_RESULTS,
} from '../../functions/domain/index.js';
import { findNearbyPlayers } from '../../functions/nearby/findNearbyPlayers.js';
import { BOX_READ_LIMIT, SIDE_READ_LIMIT } from '../../functions/nearby/findNearest.js';
import { createIsolatedDb, writeDocuments } from '../support/db.js';
import { buildPlayerLocation, createSeededRandom } from '../support/testData.js';

const CENTER = { lat: -24.15, lng: 120.65 };

function createDisc(center, radiusMeters, positionCount) {
  const getRandom = createSeededRandom(positionCount);
  return Array.from({ length: positionCount }, () =>
    getDestination(center, radiusMeters * Math.sqrt(getRandom()), 360 * getRandom()),
  );
}

/** Asserts that reads are bounded and that the first `exactCount` players are the true nearest. */
async function assertNearestPlayers(positions, exactCount = MAX_NEARBY_RESULTS) {
  const db = createIsolatedDb();
  const getDistance = (position) => getDistanceMeters(CENTER, position);
  const locations = positions
    .sort((first, second) => getDistance(first) - getDistance(second))
    .map((position) => buildPlayerLocation(position));
  await writeDocuments(db, 'playerLocations', locations);

  const { result, counts } = await countOperations(() =>
    findNearbyPlayers({ db, playerId: 'caller', nowMs: Date.now() }, CENTER),
  );

  const getIds = (items) => items.slice(0, exactCount).map(({ id }) => id);
  assert.deepEqual(getIds(result.players), getIds(locations));
  assert.ok(counts.documentReads >= result.players.length);
  assert.ok(
    counts.documentReads <= BOX_READ_LIMIT + SIDE_READ_LIMIT,
    `documentReads is ${counts.documentReads}`,
  );
  return { playerCount: result.players.length, isTruncated: result.isTruncated };
}

const FULL_RESULT = { playerCount: MAX_NEARBY_RESULTS, isTruncated: true };

test('exactly 200 players are not truncated', async () => {
  assert.deepEqual(await assertNearestPlayers(createDisc(CENTER, 4900, 200)), {
    playerCount: 200,
    isTruncated: false,
  });
});

test('201 players are truncated to the nearest 200', async () => {
  assert.deepEqual(await assertNearestPlayers(createDisc(CENTER, 4900, 201)), FULL_RESULT);
});

test('an evenly dense area returns the nearest 200', async () => {
  assert.deepEqual(await assertNearestPlayers(createDisc(CENTER, 7000, 1500)), FULL_RESULT);
});

test("2,000 players in the caller's grid cell return the nearest 200", async () => {
  assert.deepEqual(await assertNearestPlayers(createDisc(CENTER, 250, 2000)), FULL_RESULT);
});

for (const clusterBearing of [0, 30, 45]) {
  test(`a cluster at ${clusterBearing}° fills the result without displacing nearer players`, async () => {
    const cluster = createDisc(getDestination(CENTER, 4000, clusterBearing), 250, 2000);
    const nearerPositions = [0, 90, 180, 270].map((bearing, index) =>
      getDestination(CENTER, 3500 + index, bearing),
    );
    assert.deepEqual(
      await assertNearestPlayers([...cluster, ...nearerPositions], nearerPositions.length),
      FULL_RESULT,
    );
  });
}

test('a cluster beyond 5 km does not truncate the result', async () => {
  const cluster = createDisc(getDestination(CENTER, 6000, 45), 250, 1000);
  assert.deepEqual(await assertNearestPlayers([...cluster, getDestination(CENTER, 4900, 180)], 1), {
    playerCount: 1,
    isTruncated: false,
  });
});
