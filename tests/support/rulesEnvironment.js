import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import './emulators.js';
import { createIsolatedProjectId } from './isolatedProjects.js';
import { createUniqueId } from './testData.js';

/** The collections that no client reads or writes, and a name that no rule matches. */
export const SERVER_ONLY_COLLECTIONS = [
  'playerLocations',
  'nicknames',
  'rateLimits',
  'venueCreators',
  'pairDays',
  'incomingBlocks',
  'reports',
  'media',
  'mediaFiles',
  'undeclaredCollection',
];

// The SDK logs every expected denial.
setLogLevel('silent');

/** Loads firestore.rules into the project `projectId`, by default an empty one. */
export async function createRulesEnvironment(projectId = createIsolatedProjectId()) {
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8') },
  });

  const seedDocument = (path, fields) =>
    environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), path), fields),
    );

  /** Returns one account's Firestore clients, by the state of their token. */
  async function createAccount({ activeSessionId = createUniqueId() } = {}) {
    const id = createUniqueId();
    await seedDocument(`accounts/${id}`, { activeSessionId });
    const signIn = (claims) => environment.authenticatedContext(id, claims).firestore();
    return {
      id,
      active: signIn({ sessionId: activeSessionId }),
      revoked: signIn({ sessionId: createUniqueId() }),
      withoutSession: signIn({}),
    };
  }

  return {
    seedDocument,
    createAccount,
    signedOut: environment.unauthenticatedContext().firestore(),
    cleanUp: () => environment.cleanup(),
  };
}

/** Returns `{ db, cleanUp }`: an active player's client in the project of `isolatedDb`. */
export async function createIsolatedClient(isolatedDb) {
  const { createAccount, cleanUp } = await createRulesEnvironment(isolatedDb.projectId);
  return { db: (await createAccount()).active, cleanUp };
}
