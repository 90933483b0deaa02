import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deletePlayerAccount } from '../../functions/accountDeletion/index.js';
import * as battles from '../../functions/battles/index.js';
import { CONFIRMATION_TIMEOUT_MS, Reason } from '../../functions/domain/index.js';
import { moderateVenuePhotos } from '../../functions/moderation/moderateVenuePhotos.js';
import { searchNearby } from '../../functions/nearby/index.js';
import * as players from '../../functions/players/index.js';
import { blockPlayer, reportContent } from '../../functions/safety/index.js';
import { handleTopWrite } from '../../functions/tops/index.js';
import { addVenuePhoto, createVenue, reviewVenue } from '../../functions/venues/index.js';
import { readAllDocuments, readDocument, writeDocuments } from '../support/db.js';
import { buildBattleInput } from '../support/testBattles.js';
import { buildTop } from '../support/testData.js';
import { createDeletionFixture, uploadCallerPhoto } from '../support/testDeletion.js';
import { scoreTestBattle } from '../support/testStats.js';
import { buildVenueInput } from '../support/testVenues.js';

/** Returns the sorted names of the collections in which a path or a field contains `text`. */
async function findCollections(db, text) {
  const documents = await readAllDocuments(db);
  const matches = documents.filter((document) => JSON.stringify(document).includes(text));
  return [...new Set(matches.map(({ path }) => path.split('/')[0]))].sort();
}

async function openBattle(venue, host, guests = []) {
  const { id: battleId } = await battles.createBattle(host, buildBattleInput(venue));
  for (const guest of guests) await battles.joinBattle(guest, { battleId });
  return { battleId };
}

async function writePlayerActivity({ db, venue, player, opponent, other }) {
  const { playerId, nickname } = player;
  for (const caller of [player, other]) {
    await players.setDiscoverable(caller, { isDiscoverable: true });
    await searchNearby(caller, venue);
  }
  await players.updatePlayerProfile(player, {
    nickname,
    avatarKey: await uploadCallerPhoto(player),
  });
  await writeDocuments(db, 'tops', [
    buildTop(playerId, { photoKey: await uploadCallerPhoto(player) }),
  ]);
  await uploadCallerPhoto(player);
  const photoKey = await uploadCallerPhoto(player);
  await createVenue(player, buildVenueInput({ photoKey }));
  await moderateVenuePhotos({ db });
  await reviewVenue(player, { venueId: venue.id, verdict: 'NORMAL' });
  await scoreTestBattle(db, { generation: 'X', matches: [[playerId, opponent.playerId]] });
  await openBattle(venue, player);
  await battles.invitePlayer(player, {
    ...(await openBattle(venue, opponent, [player])),
    inviteeId: other.playerId,
  });
  await battles.invitePlayer(other, { ...(await openBattle(venue, other)), inviteeId: playerId });
  await reportContent(other, { targetType: 'VENUE_PHOTO', targetId: photoKey, reason: 'PRIVACY' });
  for (const [caller, { playerId: targetId }] of [
    [player, opponent],
    [opponent, player],
  ]) {
    await reportContent(caller, { targetType: 'PLAYER', targetId, reason: 'CHEATING' });
    await blockPlayer(caller, { playerId: targetId });
  }
}

test('the uid remains only in battles and matchRecords, and the nickname and email nowhere', async () => {
  const fixture = await createDeletionFixture();
  const { db, player } = fixture;
  await writePlayerActivity(fixture);
  const unrelatedCollections = ['mediaFiles', 'pairDays', 'venues'];
  assert.deepEqual(
    await findCollections(db, player.playerId),
    (await findCollections(db, '')).filter((name) => !unrelatedCollections.includes(name)),
  );

  await deletePlayerAccount(player);

  assert.deepEqual(await findCollections(db, player.playerId), ['battles', 'matchRecords']);
  assert.deepEqual(await findCollections(db, player.nickname), []);
  assert.deepEqual(await findCollections(db, player.email), []);
  assert.equal((await db.collection('mediaFiles').get()).size, 0);
});

test("a venue loses the player's review and photo, and keeps the others' reviews", async () => {
  const { db, venue, player, other } = await createDeletionFixture();
  const venueId = venue.id;
  for (const caller of [player, other])
    await reviewVenue(caller, { venueId, verdict: 'NOT_EXIST' });
  await addVenuePhoto(player, { venueId, photoKey: await uploadCallerPhoto(player) });
  await moderateVenuePhotos({ db });
  await Promise.all([deletePlayerAccount(player), deletePlayerAccount(player)]);
  const { reviewCounts, photoKeys } = await readDocument(db, `venues/${venueId}`);
  assert.deepEqual(reviewCounts, { NORMAL: 0, CANT_FIND: 0, NOT_EXIST: 1 });
  assert.deepEqual(photoKeys, []);
});

test('hosted OPEN and STARTED battles are cancelled, and a slot in an OPEN room is freed', async () => {
  const { db, venue, player, opponent } = await createDeletionFixture();
  const readBattle = ({ battleId }) => readDocument(db, `battles/${battleId}`);
  const hosted = [await openBattle(venue, player), await openBattle(venue, player, [opponent])];
  await battles.startBattle(player, hosted[1]);
  const joined = await openBattle(venue, opponent, [player]);
  await deletePlayerAccount(player);
  for (const { state, cancelReason } of await Promise.all(hosted.map(readBattle))) {
    assert.deepEqual([state, cancelReason], ['CANCELLED', 'HOST_DELETED']);
  }
  assert.deepEqual((await readBattle(joined)).participantIds, [opponent.playerId]);
});

test('a result that auto-confirms later scores the opponent and recreates nothing', async () => {
  const { db, venue, player, opponent } = await createDeletionFixture();
  const battle = await openBattle(venue, player, [opponent]);
  const matchResults = [{ winnerId: opponent.playerId, loserId: player.playerId }];
  await battles.startBattle(player, battle);
  await battles.submitMatchResults(player, { ...battle, matchResults });
  await deletePlayerAccount(player);
  await battles.autoConfirmResults({ db, nowMs: player.nowMs + CONFIRMATION_TIMEOUT_MS });
  assert.equal((await readDocument(db, `genStats/${opponent.playerId}_X`)).wins, 1);
  assert.deepEqual(await findCollections(db, player.playerId), ['battles', 'matchRecords']);
});

test('requests authorised before the deletion and late triggers recreate nothing', async () => {
  const { db, venue, player, opponent } = await createDeletionFixture();
  const battle = await openBattle(venue, opponent);
  const { id, ...top } = buildTop(player.playerId, { photoKey: await uploadCallerPhoto(player) });
  await deletePlayerAccount(player);
  for (const sendRequest of [
    () => players.createPlayerProfile(player, { nickname: player.nickname, county: 'LIE' }),
    () => players.setDiscoverable(player, { isDiscoverable: true }),
    () => searchNearby(player, venue),
    () => uploadCallerPhoto(player),
    () => createVenue(player, buildVenueInput()),
    () => openBattle(venue, player),
    () => battles.joinBattle(player, battle),
    () => blockPlayer(player, opponent),
    () => reportContent(player, { targetType: 'PLAYER', targetId: opponent.playerId }),
  ]) {
    await assert.rejects(sendRequest, { reason: Reason.SESSION_REVOKED }, String(sendRequest));
  }
  await assert.rejects(reviewVenue(player, { venueId: venue.id, verdict: 'NORMAL' }), {
    reason: Reason.PROFILE_REQUIRED,
  });
  await handleTopWrite({ db }, { id, after: top });
  assert.deepEqual(await findCollections(db, player.playerId), []);
});

test('deletes 500 tops with their photos', async () => {
  const { db, player } = await createDeletionFixture();
  const { playerId: ownerId } = player;
  const tops = Array.from({ length: 500 }, () => buildTop(ownerId));
  await writeDocuments(
    db,
    'tops',
    tops.map((top) => ({ ...top, photoKey: top.id })),
  );
  await writeDocuments(
    db,
    'media',
    tops.map(({ id }) => ({ id, ownerId })),
  );
  await writeDocuments(
    db,
    'mediaFiles',
    tops.map(({ id }) => ({ id: `${id}_full`, bytes: Buffer.alloc(1024) })),
  );
  await deletePlayerAccount(player);
  assert.deepEqual(await findCollections(db, ownerId), []);
  assert.equal((await db.collection('mediaFiles').get()).size, 0);
});
