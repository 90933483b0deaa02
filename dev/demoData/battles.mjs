import {
  fromTaiwanTime,
  getMatchConfirmerId,
  HOUR_MS,
  MINUTE_MS,
  toTaiwanTime,
} from '@gatuo/functions/domain';

import { getBattleRef, getInvitationsQuery } from '../../functions/battles/battleDocuments.js';
import * as operations from '../../functions/battles/index.js';
import { OPEN_BATTLES, PAST_BATTLES } from './battleTable.mjs';
import { markBadgesCelebrated } from './history.mjs';
import { getDemoPlayerId } from './playerTable.mjs';
import { DEMO_VENUES_BY_KEY } from './venues.mjs';

const OPEN_BATTLE_AGE_MS = 10 * MINUTE_MS;
const MIN_SCHEDULE_LEAD_MS = 30 * MINUTE_MS;

function getNextStartAt(startHour, nowMs) {
  const startToday = toTaiwanTime(nowMs).startOf('day').add(startHour, 'hour');
  const isUpcoming = fromTaiwanTime(startToday) > nowMs + MIN_SCHEDULE_LEAD_MS;
  return fromTaiwanTime(isUpcoming ? startToday : startToday.add(1, 'day'));
}

function createHostContext({ db, nowMs }, { playerKeys }) {
  return { db, nowMs, playerId: getDemoPlayerId(playerKeys[0]) };
}

async function readBattle(db, battleId) {
  return (await getBattleRef(db, battleId).get()).data();
}

async function createRoom(context, row) {
  const { id: battleId, venueKey, generation, maxPlayers, playerKeys, startHour } = row;
  await operations.createBattle(createHostContext(context, row), {
    battleId,
    venueId: DEMO_VENUES_BY_KEY[venueKey].id,
    generation,
    maxPlayers,
    ...(startHour === undefined
      ? { type: 'INSTANT' }
      : { type: 'SCHEDULED', startAt: getNextStartAt(startHour, context.nowMs) }),
  });
  for (const playerId of playerKeys.slice(1).map(getDemoPlayerId)) {
    await operations.joinBattle({ ...context, playerId }, { battleId });
  }
}

function startBattle(context, row) {
  return operations.startBattle(createHostContext(context, row), { battleId: row.id });
}

function cancelBattle(context, row) {
  return operations.cancelBattle(createHostContext(context, row), { battleId: row.id });
}

async function expireBattle({ db }, row) {
  const { deadlineAt } = await readBattle(db, row.id);
  await operations.expireBattles({ db, nowMs: deadlineAt });
}

function submitResults(context, row) {
  return operations.submitMatchResults(createHostContext(context, row), {
    battleId: row.id,
    matchResults: row.matches.map(([winnerKey, loserKey]) => ({
      winnerId: getDemoPlayerId(winnerKey),
      loserId: getDemoPlayerId(loserKey),
    })),
  });
}

function createResponseStep(operation) {
  return async (context, row) => {
    const battle = await readBattle(context.db, row.id);
    for (const match of battle.matchResults) {
      await operation(
        { ...context, playerId: getMatchConfirmerId(battle, match) },
        { battleId: row.id, matchResultId: match.id },
      );
    }
  };
}

const STEPS_BY_STATE = {
  STARTED: [startBattle],
  AWAITING_CONFIRM: [startBattle, submitResults],
  COMPLETED: [startBattle, submitResults, createResponseStep(operations.confirmMatchResult)],
  DISPUTED: [startBattle, submitResults, createResponseStep(operations.disputeMatchResult)],
  CANCELLED: [cancelBattle],
  EXPIRED: [expireBattle],
};

async function seedPastBattle({ db, nowMs }, row) {
  const createdAt = nowMs - row.hoursAgo * HOUR_MS;
  for (const [stepIndex, runStep] of [createRoom, ...STEPS_BY_STATE[row.state]].entries()) {
    await runStep({ db, nowMs: createdAt + stepIndex * 10 * MINUTE_MS }, row);
  }
}

async function seedOpenBattle({ db, nowMs }, row) {
  await createRoom({ db, nowMs: nowMs - OPEN_BATTLE_AGE_MS }, row);
  if (row.inviteeKey) {
    await operations.invitePlayer(createHostContext({ db, nowMs }, row), {
      battleId: row.id,
      inviteeId: getDemoPlayerId(row.inviteeKey),
    });
  }
}

export async function seedBattles(context) {
  // Sequential, because concurrent transactions on the battles collection contend for locks.
  for (const row of PAST_BATTLES) await seedPastBattle(context, row);
  for (const row of OPEN_BATTLES) await seedOpenBattle(context, row);
  await markBadgesCelebrated(context.db);
}

async function deleteBattle(db, battleId) {
  const invitations = await getInvitationsQuery(db, battleId).get();
  const batch = db.batch().delete(getBattleRef(db, battleId));
  for (const { ref } of invitations.docs) batch.delete(ref);
  await batch.commit();
}

/** A battle that left OPEN stays in its players' history, so its successor gets a numbered id. */
async function refreshOpenBattle({ db, nowMs }, row, sequenceNumber = 1) {
  const id = sequenceNumber === 1 ? row.id : `${row.id}-${sequenceNumber}`;
  const battle = await readBattle(db, id);
  if (battle && battle.state !== 'OPEN') {
    return refreshOpenBattle({ db, nowMs }, row, sequenceNumber + 1);
  }
  if (battle?.deadlineAt > nowMs) return;
  await deleteBattle(db, id);
  await createRoom({ db, nowMs }, { ...row, id });
}

/** Keeps one open battle per row: recreates one past its deadline, and replaces a played one. */
export async function refreshBattles(context) {
  for (const row of OPEN_BATTLES) await refreshOpenBattle(context, row);
}
