import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getDestination,
  HOUR_MS,
  POSITION_MAX_AGE_MS,
  RATE_LIMITS,
  Reason,
} from '../../functions/domain/index.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { readDocument, writeDocuments } from '../support/db.js';
import { createBattleFixture } from '../support/testBattles.js';
import { buildPlayerLocation } from '../support/testData.js';

/** A battle in an hour with the host and a guest. `otherId` is 9.9 km from the venue. */
async function createInvitationFixture() {
  const fixture = await createBattleFixture();
  const { db, clock, venue, battleId, hostId, guestId, otherId } = fixture;
  const storeLocation = (id, distanceMeters, locationUpdatedAt = clock.nowMs) =>
    writeDocuments(db, 'playerLocations', [
      buildPlayerLocation(getDestination(venue, distanceMeters, 0), { id, locationUpdatedAt }),
    ]);
  await fixture.openBattle([guestId], { type: 'SCHEDULED', startAt: clock.nowMs + HOUR_MS });
  await storeLocation(otherId, 9900);
  return {
    ...fixture,
    storeLocation,
    invitePlayer: (inviteeId = otherId, inviterId = hostId) =>
      fixture.call(inviterId, 'invitePlayer', { inviteeId }),
    readInvitation: () => readDocument(db, `invitations/${battleId}_${otherId}`),
  };
}

test('any participant invites a nearby player, and joining accepts', async () => {
  const fixture = await createInvitationFixture();
  const { clock, battleId, guestId, otherId, readInvitation } = fixture;
  await fixture.invitePlayer(otherId, guestId);
  assert.deepEqual(await readInvitation(), {
    battleId,
    inviterId: guestId,
    inviteeId: otherId,
    status: 'PENDING',
    createdAt: clock.nowMs,
    expiresAt: clock.nowMs + HOUR_MS,
    venueName: fixture.venue.name,
    generation: 'X',
    type: 'SCHEDULED',
    startAt: clock.nowMs + HOUR_MS,
  });
  await fixture.call(otherId, 'joinBattle');
  await fixture.call(otherId, 'declineInvitation');
  assert.equal((await readInvitation()).status, 'ACCEPTED');
});

test('a second invitation after a decline succeeds and changes nothing', async () => {
  const { invitePlayer, call, readInvitation, guestId, otherId } = await createInvitationFixture();
  await invitePlayer();
  const invitation = await readInvitation();
  await call(otherId, 'declineInvitation');
  await call(otherId, 'declineInvitation');
  await invitePlayer(otherId, guestId);
  assert.deepEqual(await readInvitation(), { ...invitation, status: 'DECLINED' });
});

test('refuses an invitee whose position is missing, stale or over 10 km away', async () => {
  const { invitePlayer, storeLocation, clock } = await createInvitationFixture();
  await storeLocation('stale', 0, clock.nowMs - POSITION_MAX_AGE_MS - 1);
  await storeLocation('distant', 10100);
  for (const inviteeId of ['missing', 'stale', 'distant']) {
    await assertRefusal(invitePlayer(inviteeId), Reason.PLAYER_NOT_NEARBY);
  }
});

test('refuses a visitor, even when the invitation exists', async () => {
  const { invitePlayer, otherId } = await createInvitationFixture();
  await invitePlayer();
  await assertRefusal(invitePlayer(otherId, 'visitor'), Reason.NOT_PARTICIPANT);
});

test('invitations have a daily limit, which a retry does not use', async () => {
  const { db, invitePlayer, storeLocation, clock, hostId } = await createInvitationFixture();
  const callTimes = Array(RATE_LIMITS.invitePlayer[0].maxCalls - 1).fill(clock.nowMs);
  await db.doc(`rateLimits/${hostId}_invitePlayer`).set({ callTimes });
  await storeLocation('second', 0);
  await invitePlayer();
  await invitePlayer();
  await assertRefusal(invitePlayer('second'), Reason.RATE_LIMITED);
});

for (const name of ['startBattle', 'cancelBattle', 'expireBattles']) {
  test(`${name} deletes the battle's invitations`, async () => {
    const { invitePlayer, call, clock, readInvitation, hostId } = await createInvitationFixture();
    await invitePlayer();
    if (name === 'expireBattles') clock.nowMs += 2 * HOUR_MS;
    await call(hostId, name);
    assert.equal(await readInvitation(), undefined);
  });
}
