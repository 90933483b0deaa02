import { collection, query, where } from 'firebase/firestore';

import { watchDocuments } from './firestore.js';
import { createCallable } from './request.js';

export const invitePlayer = createCallable('invitePlayer');

export const declineInvitation = createCallable('declineInvitation');

export function watchReceivedInvitations({ db }, playerId, observer) {
  const filters = [where('inviteeId', '==', playerId), where('status', '==', 'PENDING')];
  return watchDocuments(query(collection(db, 'invitations'), ...filters), observer);
}

export function watchSentInvitations({ db }, { playerId, battleId }, observer) {
  const filters = [where('inviterId', '==', playerId), where('battleId', '==', battleId)];
  return watchDocuments(query(collection(db, 'invitations'), ...filters), observer);
}
