import { collection, doc, documentId, query, where } from 'firebase/firestore';

import { fetchDocuments, watchDocument } from './firestore.js';
import { createCallable } from './request.js';

// The most values that Firestore's `in` filter takes.
const MAX_IDS_PER_QUERY = 30;

export const createPlayerProfile = createCallable('createPlayerProfile');

export const updatePlayerProfile = createCallable('updatePlayerProfile');

export const changeCounty = createCallable('changeCounty');

export const deletePlayerAccount = createCallable('deletePlayerAccount');

export const setDiscoverable = createCallable('setDiscoverable');

/** Returns `{ id, nickname, avatarKey, generations }` by id, with null for a deleted one. */
export async function fetchPlayersById({ db }, playerIds) {
  const uniqueIds = [...new Set(playerIds)];
  const requests = [];
  for (let startIndex = 0; startIndex < uniqueIds.length; startIndex += MAX_IDS_PER_QUERY) {
    const ids = uniqueIds.slice(startIndex, startIndex + MAX_IDS_PER_QUERY);
    requests.push(fetchDocuments(query(collection(db, 'players'), where(documentId(), 'in', ids))));
  }
  const players = (await Promise.all(requests)).flat();
  return Object.fromEntries([
    ...uniqueIds.map((id) => [id, null]),
    ...players.map(({ id, nickname, avatarKey, generations }) => [
      id,
      { id, nickname, avatarKey, generations },
    ]),
  ]);
}

export function watchPlayer({ db }, playerId, observer) {
  return watchDocument(doc(db, 'players', playerId), observer);
}

export function watchAccount({ db }, playerId, observer) {
  return watchDocument(doc(db, 'accounts', playerId), observer);
}
