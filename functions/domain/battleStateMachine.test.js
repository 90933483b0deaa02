import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as domain from './index.js';

const OPEN_BATTLE = {
  hostId: 'host',
  type: 'INSTANT',
  state: 'OPEN',
  startAt: 100,
  deadlineAt: 200,
  maxPlayers: 3,
  participantIds: ['host', 'guest'],
};

for (const [action, playerId, overrides, nowMs, expectedReason] of [
  ['JOIN', 'visitor', {}, 199, null],
  ['JOIN', 'visitor', {}, 200, 'BATTLE_EXPIRED'],
  ['JOIN', 'visitor', { type: 'SCHEDULED' }, 99, null],
  ['JOIN', 'visitor', { type: 'SCHEDULED' }, 100, 'JOINING_CLOSED'],
  ['JOIN', 'visitor', { maxPlayers: 2 }, 0, 'BATTLE_FULL'],
  ['JOIN', 'visitor', { state: 'STARTED' }, 0, 'BATTLE_NOT_OPEN'],
  ['JOIN', 'guest', {}, 0, 'ALREADY_JOINED'],
  ['LEAVE', 'guest', {}, 0, null],
  ['LEAVE', 'host', {}, 0, 'HOST_CANNOT_LEAVE'],
  ['LEAVE', 'visitor', {}, 0, 'NOT_PARTICIPANT'],
  ['LEAVE', 'guest', { state: 'STARTED' }, 0, 'BATTLE_NOT_OPEN'],
  ['START', 'host', { type: 'SCHEDULED' }, 0, null],
  ['START', 'host', { type: 'SCHEDULED' }, 199, null],
  ['START', 'host', {}, 200, 'BATTLE_EXPIRED'],
  ['START', 'guest', {}, 0, 'NOT_HOST'],
  ['START', 'host', { participantIds: ['host'] }, 0, 'NOT_ENOUGH_PLAYERS'],
  ['CANCEL', 'host', {}, 0, null],
  ['CANCEL', 'guest', {}, 0, 'NOT_HOST'],
  ['CANCEL', 'host', { state: 'STARTED' }, 0, 'BATTLE_NOT_OPEN'],
  ['SUBMIT', 'host', { state: 'STARTED' }, 0, null],
  ['SUBMIT', 'host', { state: 'STARTED' }, 200, 'BATTLE_EXPIRED'],
  ['SUBMIT', 'guest', { state: 'STARTED' }, 0, 'NOT_HOST'],
  ['SUBMIT', 'host', {}, 0, 'BATTLE_NOT_STARTED'],
  ['INVITE', 'guest', {}, 0, null],
  ['INVITE', 'visitor', {}, 0, 'NOT_PARTICIPANT'],
  ['INVITE', 'host', { maxPlayers: 2 }, 0, 'BATTLE_FULL'],
  ['INVITE', 'host', { type: 'SCHEDULED' }, 100, 'JOINING_CLOSED'],
]) {
  test(`${action} by ${playerId} of ${JSON.stringify(overrides)} at ${nowMs}: ${expectedReason}`, () => {
    const battle = { ...OPEN_BATTLE, ...overrides };
    assert.equal(domain.getBattleRefusal(action, battle, { playerId, nowMs }), expectedReason);
  });
}

test('a battle that awaits confirmation does not expire', () => {
  const battle = { ...OPEN_BATTLE, state: 'AWAITING_CONFIRM' };
  assert.equal(domain.getEffectiveState(battle, 200), 'AWAITING_CONFIRM');
});

test("a match awaits the host's opponent, or else the loser, until the battle ends", () => {
  const matches = [
    { winnerId: 'host', loserId: 'guest' },
    { winnerId: 'guest', loserId: 'host' },
    { winnerId: 'guest', loserId: 'other' },
  ];
  const battle = { ...OPEN_BATTLE, ...domain.getSubmitChanges(matches, 0) };
  const getIds = (playerId) =>
    domain.getMatchesAwaitingPlayer(battle, playerId).map(({ id }) => id);
  assert.deepEqual(['host', 'guest', 'other'].map(getIds), [[], ['0', '1'], ['2']]);
  assert.deepEqual(domain.getMatchesAwaitingPlayer({ ...battle, state: 'DISPUTED' }, 'guest'), []);
});

test('the scheduling window includes both of its limits', () => {
  const minLeadMs = 15 * domain.MINUTE_MS;
  const maxLeadMs = 14 * domain.DAY_MS;
  assert.deepEqual(
    [minLeadMs - 1, minLeadMs, maxLeadMs, maxLeadMs + 1].map((startAt) =>
      domain.getStartTimeRefusal(startAt, 0),
    ),
    ['START_TOO_SOON', null, null, 'START_TOO_LATE'],
  );
});
