import { FUNCTIONS_REGION } from '@gatuo/functions/domain';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { emulators } from '../../firebase.json';
import { createFirebaseClient } from '../../src/services/firebase';

const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1';

const PROJECT_ID = 'demo-gatuo';

export const EMULATOR_FUNCTIONS_URL = `http://${host}:${emulators.functions.port}/${PROJECT_ID}/${FUNCTIONS_REGION}`;

export function createEmulatorClient(persistence) {
  const firebase = createFirebaseClient({
    options: { projectId: PROJECT_ID, apiKey: 'demo-api-key' },
    persistence,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.db, host, emulators.firestore.port);
  connectFunctionsEmulator(firebase.functions, host, emulators.functions.port);
  return firebase;
}
