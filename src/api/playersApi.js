import { collection, doc, documentId, query, where } from 'firebase/firestore';

import { fetchDocuments, watchDocument } from './firestore.js';
import { createCallable } from './request.js';

export const createPlayerProfile = createCallable('createPlayerProfile');

export const setDiscoverable = createCallable('setDiscoverable');

/** Returns `{ id, nickname, avatarKey }` by id for up to 30 players, with null for a deleted one. */
export async function fetchPlayersById({ db }, playerIds) {
  const uniqueIds = [...new Set(playerIds)];
  if (uniqueIds.length === 0) return {};
  const players = await fetchDocuments(
    query(collection(db, 'players'), where(documentId(), 'in', uniqueIds)),
  );
  return Object.fromEntries([
    ...uniqueIds.map((id) => [id, null]),
    ...players.map(({ id, nickname, avatarKey }) => [id, { id, nickname, avatarKey }]),
  ]);
}

export function watchPlayer({ db }, playerId, observer) {
  return watchDocument(doc(db, 'players', playerId), observer);
}

export function watchAccount({ db }, playerId, observer) {
  return watchDocument(doc(db, 'accounts', playerId), observer);
}
