import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from './emulators.js';
import { createIsolatedProjectId } from './isolatedProjects.js';

function createDb(projectId) {
  return getFirestore(initializeApp({ projectId }, `admin-${projectId}`));
}

/** Admin access to the project that the callables use. */
export const db = createDb(PROJECT_ID);

/** An empty project, for scheduled jobs and whole-collection queries. */
export function createIsolatedDb() {
  return createDb(createIsolatedProjectId());
}

/** Writes `{ id, ...fields }` objects to `collectionName`. */
export async function writeDocuments(targetDb, collectionName, documents) {
  const batchSize = 500;
  for (let startIndex = 0; startIndex < documents.length; startIndex += batchSize) {
    const batch = targetDb.batch();
    for (const { id, ...fields } of documents.slice(startIndex, startIndex + batchSize)) {
      batch.set(targetDb.collection(collectionName).doc(id), fields);
    }
    await batch.commit();
  }
}

export async function readDocument(targetDb, path) {
  return (await targetDb.doc(path).get()).data();
}

/** Returns every document of every collection as `{ path, fields }`. */
export async function readAllDocuments(targetDb) {
  const collections = await targetDb.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) =>
    docs.map((doc) => ({ path: doc.ref.path, fields: doc.data() })),
  );
}
