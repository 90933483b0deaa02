import {
  disableNetwork,
  documentId,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore';

import { awaitRequest, convertFirebaseError } from './request.js';

function parseDocument(snapshot) {
  return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
}

function parseDocuments(snapshot) {
  return snapshot.docs.map(parseDocument);
}

// The plain `getDoc` and `getDocs` would answer from an empty memory cache when offline.
export async function fetchDocument(reference) {
  return parseDocument(await awaitRequest(getDocFromServer(reference)));
}

export async function fetchDocuments(documentQuery) {
  return parseDocuments(await awaitRequest(getDocsFromServer(documentQuery)));
}

export async function fetchCount(documentQuery) {
  return (await awaitRequest(getCountFromServer(documentQuery))).data().count;
}

/** Returns `{ items, nextCursor }`. A cursor is plain values, so that it can be persisted. */
export async function fetchPage(baseQuery, { descendingFields, pageSize, cursor }) {
  const items = await fetchDocuments(
    query(
      baseQuery,
      ...[...descendingFields, documentId()].map((field) => orderBy(field, 'desc')),
      ...(cursor ? [startAfter(...cursor)] : []),
      limit(pageSize),
    ),
  );
  const lastItem = items[pageSize - 1];
  const nextCursor = lastItem ? [...descendingFields, 'id'].map((field) => lastItem[field]) : null;
  return { items, nextCursor };
}

/** Offline, the SDK emits empty or partial `fromCache` snapshots, which must not replace data. */
function watchServerSnapshots(reference, parseSnapshot, { onData, onCachedSnapshot, onError }) {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) =>
      snapshot.metadata.fromCache ? onCachedSnapshot() : onData(parseSnapshot(snapshot)),
    (error) => onError(convertFirebaseError(error)),
  );
}

/** `observer` is `{ onData, onCachedSnapshot, onError }`. Returns the unsubscribe function. */
export function watchDocument(reference, observer) {
  return watchServerSnapshots(reference, parseDocument, observer);
}

export function watchDocuments(documentQuery, observer) {
  return watchServerSnapshots(documentQuery, parseDocuments, observer);
}

/** Re-enabling the network skips the SDK's reconnect backoff of up to a minute. */
export function setFirestoreOnline({ db }, isOnline) {
  return isOnline ? enableNetwork(db) : disableNetwork(db);
}
