import { doc } from 'firebase/firestore';

import { watchDocument } from './firestore';
import { createCallable } from './request';

export const createPlayerProfile = createCallable('createPlayerProfile');

export const setDiscoverable = createCallable('setDiscoverable');

export function watchPlayer({ db }, playerId, observer) {
  return watchDocument(doc(db, 'players', playerId), observer);
}

export function watchAccount({ db }, playerId, observer) {
  return watchDocument(doc(db, 'accounts', playerId), observer);
}
