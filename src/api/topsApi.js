import { collection, doc, orderBy, query, runTransaction, where } from 'firebase/firestore';

import { AppError, ClientReason } from '../lib/errors';
import { fetchDocuments } from './firestore';
import { awaitRequest, createCallable } from './request';

export const setPinnedTops = createCallable('setPinnedTops');

function createTopsQuery(db, ownerId) {
  return query(
    collection(db, 'tops'),
    where('ownerId', '==', ownerId),
    orderBy('createdAt', 'desc'),
  );
}

export function fetchAllTops({ db }, ownerId) {
  return fetchDocuments(createTopsQuery(db, ownerId));
}

/** A transaction fails when offline, where a plain write would wait in the SDK's memory. */
async function writeTop({ auth, db }, topId, write) {
  // A token refresh that fails inside a transaction trips an assertion in the SDK and never settles.
  await awaitRequest(auth.authStateReady().then(() => auth.currentUser?.getIdToken()));
  const topRef = doc(db, 'tops', topId);
  const update = async (transaction) => write(transaction, await transaction.get(topRef));
  return awaitRequest(runTransaction(db, update, { maxAttempts: 2 }));
}

/** Leaves an existing top unchanged, so that a replay is harmless. */
export function createTop(firebase, { id, ...fields }) {
  return writeTop(firebase, id, (transaction, snapshot) => {
    if (!snapshot.exists()) transaction.set(snapshot.ref, fields);
  });
}

export function updateTop(firebase, topId, changes) {
  return writeTop(firebase, topId, (transaction, snapshot) => {
    if (!snapshot.exists())
      throw new AppError(ClientReason.TOP_DELETED, `tops/${topId} does not exist`);
    transaction.update(snapshot.ref, changes);
  });
}

export function deleteTop(firebase, topId) {
  return writeTop(firebase, topId, (transaction, snapshot) => {
    if (snapshot.exists()) transaction.delete(snapshot.ref);
  });
}
