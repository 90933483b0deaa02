import { readFileSync } from 'node:fs';

import { getDemoPlayerId } from './playerTable.mjs';

const TEST_LOGINS = JSON.parse(readFileSync(new URL('../testLogins.json', import.meta.url)));

/** The local part of a login's email is its key in the player table, if it has a profile. */
export async function seedTestLogins({ auth }) {
  const { errors } = await auth.importUsers(
    TEST_LOGINS.map(({ email, name }) => ({
      uid: getDemoPlayerId(email.split('@')[0]),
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
