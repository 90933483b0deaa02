import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Reason } from '../../functions/domain/index.js';
import { SCHEDULED_JOBS } from '../../functions/scheduledJobs.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { createIsolatedDb, db, readDocument } from '../support/db.js';
import { closeTestClients, createTestPlayer } from '../support/testPlayers.js';
import { createTestVenue } from '../support/testVenues.js';

const players = await Promise.all(Array.from({ length: 4 }, () => createTestPlayer()));
after(closeTestClients);

const submitReview = (player, { id }, verdict) =>
  player.call('reviewVenue', { venueId: id, verdict });
const readVenue = ({ id }, targetDb = db) => readDocument(targetDb, `venues/${id}`);

test('acceptance check 11: the third NOT_EXIST of 4 reviews removes the venue from Nearby', async () => {
  const venue = await createTestVenue();
  const isListedFor = async (player) => {
    const { venues } = await player.call('searchNearby', { lat: venue.lat, lng: venue.lng });
    return venues.some(({ id }) => id === venue.id);
  };
  await submitReview(players[0], venue, 'NORMAL');
  await submitReview(players[1], venue, 'NOT_EXIST');
  await submitReview(players[2], venue, 'NOT_EXIST');
  assert.equal(await isListedFor(players[0]), true);
  await submitReview(players[3], venue, 'NOT_EXIST');
  assert.deepEqual([await isListedFor(players[0]), await isListedFor(players[3])], [false, false]);
});

test('a hidden venue takes no review, but a retry of the hiding review succeeds', async () => {
  const venue = await createTestVenue({ reviewCounts: { NORMAL: 0, CANT_FIND: 0, NOT_EXIST: 2 } });
  await submitReview(players[0], venue, 'NOT_EXIST');
  await submitReview(players[0], venue, 'NOT_EXIST');
  await assertRefusal(submitReview(players[0], venue, 'NORMAL'), Reason.VENUE_HIDDEN);
  await assertRefusal(submitReview(players[1], venue, 'NORMAL'), Reason.VENUE_HIDDEN);
  assert.deepEqual((await readVenue(venue)).reviewCounts, {
    NORMAL: 0,
    CANT_FIND: 0,
    NOT_EXIST: 3,
  });
});

test('a new review replaces the old one', async () => {
  const [player, venue] = await Promise.all([createTestPlayer(), createTestVenue()]);
  await submitReview(player, venue, 'NORMAL');
  await submitReview(player, venue, 'CANT_FIND');
  assert.deepEqual((await readVenue(venue)).reviewCounts, {
    NORMAL: 0,
    CANT_FIND: 1,
    NOT_EXIST: 0,
  });
  assert.equal(
    (await readDocument(db, `venueReviews/${venue.id}_${player.id}`)).verdict,
    'CANT_FIND',
  );
});

test("a review does not write the reviewer's profile, which other players can read", async () => {
  const [player, venue] = await Promise.all([createTestPlayer(), createTestVenue()]);
  const readUpdateTime = async () => (await db.doc(`players/${player.id}`).get()).updateTime;
  const previousUpdateTime = await readUpdateTime();
  await submitReview(player, venue, 'NORMAL');
  assert.deepEqual(await readUpdateTime(), previousUpdateTime);
});

test('a changed verdict does not count as another venue for the badge', async () => {
  const player = await createTestPlayer();
  const venues = await Promise.all(Array.from({ length: 4 }, () => createTestVenue()));
  for (const venue of venues) await submitReview(player, venue, 'NORMAL');
  await submitReview(player, venues[0], 'CANT_FIND');
  assert.equal(await readDocument(db, `badges/${player.id}_FIVE_VENUES_REVIEWED`), undefined);
});

test('tallies stay exact under concurrent reviews and a double tap', async () => {
  const venue = await createTestVenue();
  const verdicts = ['NORMAL', 'NORMAL', 'CANT_FIND', 'NOT_EXIST'];
  await Promise.all(
    [0, 0, 1, 2, 3].map((index) => submitReview(players[index], venue, verdicts[index])),
  );
  assert.deepEqual((await readVenue(venue)).reviewCounts, {
    NORMAL: 2,
    CANT_FIND: 1,
    NOT_EXIST: 1,
  });
});

test('the fifth distinct venue earns the badge', async () => {
  const player = await createTestPlayer();
  const badgeRef = db.doc(`badges/${player.id}_FIVE_VENUES_REVIEWED`);
  for (let venueCount = 1; venueCount <= 6; venueCount += 1) {
    await submitReview(player, await createTestVenue(), 'NORMAL');
    assert.equal((await badgeRef.get()).exists, venueCount >= 5, `venueCount=${venueCount}`);
  }
});

test('refuses an unknown venue', () =>
  assertRefusal(submitReview(players[0], { id: 'unknown' }, 'NORMAL'), Reason.VENUE_NOT_FOUND));

test('refuses an unknown verdict', async () =>
  assertRefusal(submitReview(players[0], await createTestVenue(), 'GREAT'), Reason.INVALID_INPUT));

test('hideVenues hides 3 of 4, but not 3 of 6 or 2 of 2', async () => {
  const isolatedDb = createIsolatedDb();
  const venues = await Promise.all(
    [
      [1, 3],
      [3, 3],
      [0, 2],
    ].map(([NORMAL, NOT_EXIST]) =>
      createTestVenue({ reviewCounts: { NORMAL, CANT_FIND: 0, NOT_EXIST } }, isolatedDb),
    ),
  );
  await SCHEDULED_JOBS.hideVenues.run({ db: isolatedDb, nowMs: Date.now() });
  const storedVenues = await Promise.all(venues.map((venue) => readVenue(venue, isolatedDb)));
  assert.deepEqual(
    storedVenues.map(({ status }) => status),
    ['HIDDEN', 'ACTIVE', 'ACTIVE'],
  );
});
