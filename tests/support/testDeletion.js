import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { uploadMedia } from '../../functions/media/uploadMedia.js';
import { createPlayerProfile } from '../../functions/players/index.js';
import { claimSession } from '../../functions/sessions/index.js';
import { createIsolatedDb } from './db.js';
import { PROJECT_ID } from './emulators.js';
import { createUniqueId } from './testData.js';
import { createTestVenue, createVenueJpeg } from './testVenues.js';

export const auth = getAuth(initializeApp({ projectId: PROJECT_ID }, 'admin-auth'));

/** Returns an operation's context for a new player with an Auth user, a session and a profile. */
async function createCaller(db) {
  const email = `${createUniqueId()}@example.com`;
  const nickname = createUniqueId();
  const { uid } = await auth.createUser({ email });
  const context = { db, auth, playerId: uid, nowMs: Date.now() };
  const { sessionId } = await claimSession(context, { deviceId: createUniqueId() });
  await createPlayerProfile(context, { nickname, county: 'LIE' });
  return { ...context, sessionId, email, nickname };
}

/** An isolated project with a venue and the callers `player`, `opponent` and `other`. */
export async function createDeletionFixture() {
  const db = createIsolatedDb();
  const [venue, player, opponent, other] = await Promise.all([
    createTestVenue({}, db),
    ...Array.from({ length: 3 }, () => createCaller(db)),
  ]);
  return { db, venue, player, opponent, other };
}

export async function uploadCallerPhoto(caller) {
  const key = randomUUID();
  await uploadMedia(caller, { key, bytes: await createVenueJpeg() });
  return key;
}
