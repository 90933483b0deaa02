import { getCancelChanges } from '../domain/index.js';
import {
  getInvitationsQuery,
  getOpenBattlesQuery,
  toBattle,
  updateBattle,
} from './battleDocuments.js';

// Each function reads and then writes, so the caller's own reads come before it and the caller's
// writes after it. `context` is `{ db, transaction, nowMs }`.

/** Writes `changes` to `battles` and deletes their invitations. The only code that leaves OPEN. */
export async function closeBattles(context, battles, changes) {
  const { db, transaction } = context;
  const invitationLists = await Promise.all(
    battles.map(({ id }) => transaction.get(getInvitationsQuery(db, id))),
  );
  for (const { ref } of invitationLists.flatMap(({ docs }) => docs)) transaction.delete(ref);
  for (const battle of battles) updateBattle(context, battle, changes);
}

/** `battles` are OPEN or STARTED. `cancelReason` is HOST, VENUE_HIDDEN or HOST_DELETED. */
export function cancelBattles(context, battles, cancelReason) {
  return closeBattles(context, battles, getCancelChanges(cancelReason, context.nowMs));
}

export async function cancelVenueBattles(context, venueId) {
  const { docs } = await context.transaction.get(getOpenBattlesQuery(context, 'venueId', venueId));
  await cancelBattles(context, docs.map(toBattle), 'VENUE_HIDDEN');
}
