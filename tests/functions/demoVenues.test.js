import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedPlayers } from '../../dev/demoData/players.mjs';
import { getDemoPlayerId } from '../../dev/demoData/playerTable.mjs';
import { seedVenuePhotos } from '../../dev/demoData/venuePhotos.mjs';
import { seedVenueReviews } from '../../dev/demoData/venueReviews.mjs';
import { DEMO_VENUES_BY_KEY, seedVenues } from '../../dev/demoData/venues.mjs';
import { shouldWarnAboutVenue } from '../../functions/domain/index.js';
import { createIsolatedDb, readDocument } from '../support/db.js';

const db = createIsolatedDb();
const context = { db, nowMs: Date.now() };
await seedPlayers(context);
await seedVenues(context);
await Promise.all([seedVenueReviews(context), seedVenuePhotos(context)]);

const readCollection = async (name) =>
  (await db.collection(name).get()).docs.map((document) => document.data());
const venues = await readCollection('venues');

test("each demo venue's tallies equal its reviews and its row", async () => {
  const reviews = await readCollection('venueReviews');
  for (const { id, reviewCounts: expected } of Object.values(DEMO_VENUES_BY_KEY)) {
    const counts = { NORMAL: 0, CANT_FIND: 0, NOT_EXIST: 0 };
    for (const { verdict } of reviews.filter(({ venueId }) => venueId === id)) counts[verdict] += 1;
    assert.deepEqual(counts, expected, id);
    assert.deepEqual((await readDocument(db, `venues/${id}`)).reviewCounts, expected, id);
  }
});

test('one demo venue has the warning', () => {
  const warnedVenues = venues.filter(({ reviewCounts }) => shouldWarnAboutVenue(reviewCounts));
  assert.deepEqual(
    warnedVenues.map(({ name }) => name),
    [DEMO_VENUES_BY_KEY.guting.name],
  );
});

test('the main test login has reviewed two venues, the first as NORMAL', async () => {
  const playerId = getDemoPlayerId('xiaoyu');
  const reviewPath = `venueReviews/${DEMO_VENUES_BY_KEY['daan-park'].id}_${playerId}`;
  const reviews = await db.collection('venueReviews').where('playerId', '==', playerId).get();
  assert.equal(reviews.size, 2);
  assert.equal((await readDocument(db, reviewPath)).verdict, 'NORMAL');
});

test('most demo venues have photos, and all photos pass moderation', async () => {
  const statuses = (await readCollection('venuePhotos')).map(({ status }) => status);
  assert.deepEqual(new Set(statuses), new Set(['APPROVED']));
  assert.ok(venues.filter(({ photoKeys }) => photoKeys.length > 0).length > venues.length / 2);
});
