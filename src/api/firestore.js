import {
  disableNetwork,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
} from 'firebase/firestore';

import { awaitRequest, convertFirebaseError } from './request';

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

/** Offline, the SDK emits empty or partial `fromCache` snapshots, which must not replace data. */
function watchServerSnapshots(reference, parseSnapshot, { onData, onDisconnect, onError }) {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => (snapshot.metadata.fromCache ? onDisconnect() : onData(parseSnapshot(snapshot))),
    (error) => onError(convertFirebaseError(error)),
  );
}

/** `observer` is `{ onData, onDisconnect, onError }`. Returns the unsubscribe function. */
export function watchDocument(reference, observer) {
  return watchServerSnapshots(reference, parseDocument, observer);
}

/** Re-enabling the network skips the SDK's reconnect backoff of up to a minute. */
export function setFirestoreOnline({ db }, isOnline) {
  return isOnline ? enableNetwork(db) : disableNetwork(db);
}
