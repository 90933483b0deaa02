import { collection, doc, limit, orderBy, query, runTransaction, where } from 'firebase/firestore';

import { AppError, ClientReason } from '../lib/errors.js';
import { fetchDocuments, fetchPage } from './firestore.js';
import { awaitRequest, createCallable, fetchIdToken } from './request.js';

const TOPS_PAGE_SIZE = 24;

export const PREVIEW_TOP_COUNT = 5;

export const setPinnedTops = createCallable('setPinnedTops');

function createTopsQuery(db, ownerId, ...constraints) {
  return query(collection(db, 'tops'), where('ownerId', '==', ownerId), ...constraints);
}

export function fetchAllTops({ db }, ownerId) {
  return fetchDocuments(createTopsQuery(db, ownerId, orderBy('createdAt', 'desc')));
}

export function fetchTopsPage({ db }, ownerId, cursor) {
  return fetchPage(createTopsQuery(db, ownerId), {
    descendingFields: ['createdAt'],
    pageSize: TOPS_PAGE_SIZE,
    cursor,
  });
}

/** Returns the pinned tops and the newest ones; a top can be in both lists. */
export async function fetchCollectionPreview({ db }, ownerId) {
  const [pinnedTops, newestTops] = await Promise.all([
    fetchDocuments(createTopsQuery(db, ownerId, where('pinned', '==', true))),
    fetchDocuments(
      createTopsQuery(db, ownerId, orderBy('createdAt', 'desc'), limit(PREVIEW_TOP_COUNT)),
    ),
  ]);
  return { pinnedTops, newestTops };
}

/** A transaction fails when offline, where a plain write would wait in the SDK's memory. */
async function writeTop({ auth, db }, topId, write) {
  // If a token refresh fails inside a transaction, the SDK throws internally and never settles.
  await fetchIdToken(auth);
  let isSettled = false;
  async function update(transaction) {
    const snapshot = await transaction.get(doc(db, 'tops', topId));
    // A timeout does not cancel the transaction, which could otherwise overwrite a later edit.
    if (!isSettled) write(transaction, snapshot);
  }
  try {
    await awaitRequest(runTransaction(db, update, { maxAttempts: 2 }));
  } finally {
    isSettled = true;
  }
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
