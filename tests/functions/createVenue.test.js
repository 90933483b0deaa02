import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { doc, getDoc } from 'firebase/firestore';
import { getDestination, Reason } from '../../functions/domain/index.js';
import { fetchDuplicateVenues } from '../../src/api/venuesApi.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { db, readDocument } from '../support/db.js';
import { uploadPhoto } from '../support/testMedia.js';
import { closeTestClients, createTestPlayer } from '../support/testPlayers.js';
import { buildVenueInput } from '../support/testVenues.js';

const [creator, other] = await Promise.all([createTestPlayer(), createTestPlayer()]);
after(closeTestClients);

function buildDistantInput(distanceMeters) {
  const input = buildVenueInput();
  return { ...input, ...getDestination(input, distanceMeters, 45) };
}

test("another player reads the venue without its creator or the creator's position", async () => {
  const input = { ...buildDistantInput(4990), name: '　河濱 廣場 ' };
  const { id, ...venue } = await creator.call('createVenue', input);
  assert.deepEqual((await getDoc(doc(other.db, 'venues', id))).data(), venue);
  assert.deepEqual(venue, {
    name: '河濱 廣場',
    lat: input.lat,
    lng: input.lng,
    status: 'ACTIVE',
    reviewCounts: { NORMAL: 0, CANT_FIND: 0, NOT_EXIST: 0 },
    photoKeys: [],
    createdAt: venue.createdAt,
  });
  assert.deepEqual(await readDocument(db, `venueCreators/${id}`), { creatorId: creator.id });
});

test('the duplicate query finds a venue within 50 m only', async () => {
  const venue = await creator.call('createVenue', buildVenueInput());
  const countDuplicates = async (distanceMeters) =>
    (await fetchDuplicateVenues(other, getDestination(venue, distanceMeters, 45))).length;
  assert.deepEqual([await countDuplicates(45), await countDuplicates(55)], [1, 0]);
});

test('refuses a position more than 5 km from the player', () =>
  assertRefusal(creator.call('createVenue', buildDistantInput(5010)), Reason.VENUE_TOO_FAR));

test('refuses a blank name', () =>
  assertRefusal(creator.call('createVenue', buildVenueInput({ name: ' ' })), Reason.INVALID_INPUT));

test("refuses another player's venueId without naming them", async () => {
  const input = buildVenueInput();
  await creator.call('createVenue', input);
  const { message, details } = await assertRefusal(
    other.call('createVenue', input),
    Reason.INVALID_INPUT,
  );
  assert.ok(!JSON.stringify({ message, details }).includes(creator.id));
});

test("refuses another player's photo and creates nothing", async () => {
  const input = buildVenueInput({ photoKey: await uploadPhoto(other) });
  await assertRefusal(creator.call('createVenue', input), Reason.NOT_OWNER);
  assert.equal(await readDocument(db, `venues/${input.venueId}`), undefined);
});

test('a double tap creates one venue and counts once', async () => {
  const player = await createTestPlayer();
  const input = buildVenueInput({ photoKey: await uploadPhoto(player) });
  const [first, second] = await Promise.all(
    [input, input].map(() => player.call('createVenue', input)),
  );
  assert.deepEqual(first, second);
  assert.equal((await readDocument(db, `rateLimits/${player.id}_createVenue`)).callTimes.length, 1);
  assert.equal((await readDocument(db, `venuePhotos/${input.photoKey}`)).status, 'PENDING');
});

test('refuses the eleventh venue of a day, but not a retry', async () => {
  const player = await createTestPlayer();
  const inputs = Array.from({ length: 10 }, () => buildVenueInput());
  for (const input of inputs) await player.call('createVenue', input);
  await assertRefusal(player.call('createVenue', buildVenueInput()), Reason.RATE_LIMITED);
  assert.equal((await player.call('createVenue', inputs[9])).id, inputs[9].venueId);
});
