import { DomainError, getBattleRefusal, isBattleVisible, Reason } from '../domain/index.js';
import { runCallerTransaction } from '../lib/runCallerTransaction.js';

export const getBattleRef = (db, battleId) => db.doc(`battles/${battleId}`);
export const getInvitationRef = (db, battleId, inviteeId) =>
  db.doc(`invitations/${battleId}_${inviteeId}`);
export const getInvitationsQuery = (db, battleId) =>
  db.collection('invitations').where('battleId', '==', battleId);

export const toBattle = (snapshot) => ({ id: snapshot.id, ...snapshot.data() });

/** The unexpired OPEN battles whose `field` equals `value`, soonest first. */
export function getOpenBattlesQuery({ db, nowMs }, field, value) {
  return db
    .collection('battles')
    .where(field, '==', value)
    .where('state', '==', 'OPEN')
    .where('deadlineAt', '>', nowMs)
    .orderBy('deadlineAt');
}

const createNotFoundError = (battleId) =>
  new DomainError(Reason.BATTLE_NOT_FOUND, `battles/${battleId} does not exist.`);

/** Returns the battle with its `id`, or throws BATTLE_NOT_FOUND. */
export async function readBattle({ db, transaction }, battleId) {
  const snapshot = await transaction.get(getBattleRef(db, battleId));
  if (!snapshot.exists) throw createNotFoundError(battleId);
  return toBattle(snapshot);
}

/** Throws the error of a missing battle, so that the caller does not learn of a block. */
export function assertBattleVisible(battle, { playerId, blockedIds }) {
  if (!isBattleVisible(battle, { playerId, blockedIds })) throw createNotFoundError(battle.id);
}

export function updateBattle({ db, transaction }, { id }, changes) {
  transaction.update(getBattleRef(db, id), changes);
}

/** Calls `operation(context, battle)` in a transaction. `context` is `caller` plus `transaction`. */
export function runBattleTransaction(caller, battleId, operation) {
  return runCallerTransaction(caller, async (context) =>
    operation(context, await readBattle(context, battleId)),
  );
}

export function assertActionAllowed(context, action, battle) {
  const reason = getBattleRefusal(action, battle, context);
  if (reason) {
    throw new DomainError(
      reason,
      `action=${action} is refused for battles/${battle.id} in state=${battle.state}: ${reason}.`,
    );
  }
}
