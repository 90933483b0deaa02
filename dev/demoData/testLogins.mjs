import { readFileSync } from 'node:fs';

import { getDemoPlayerId } from './playerTable.mjs';

/** The local part of a login's email is its key in the player table, if it has a profile. */
export const TEST_LOGINS = JSON.parse(
  readFileSync(new URL('../testLogins.json', import.meta.url)),
).map((login) => ({ ...login, id: getDemoPlayerId(login.email.split('@')[0]) }));

/** Creates a user of the Auth emulator for each `{ id, email, name }`. */
export async function importGoogleUsers(auth, users) {
  const { errors } = await auth.importUsers(
    users.map(({ id, email, name }) => ({
      uid: id,
      email,
      emailVerified: true,
      displayName: name,
      // The stand-in account chooser sends the email as the Google token's subject.
      providerData: [{ providerId: 'google.com', uid: email, email }],
    })),
  );
  if (errors.length > 0) {
    throw errors[0].error;
  }
}

export function seedTestLogins({ auth }) {
  return importGoogleUsers(auth, TEST_LOGINS);
}
