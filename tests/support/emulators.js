export const PROJECT_ID = 'demo-gatuo';

// Without these variables the Admin SDK would look for credentials and a real project.
process.env.FIRESTORE_EMULATOR_HOST ??= '127.0.0.1:8080';
process.env.FIREBASE_AUTH_EMULATOR_HOST ??= '127.0.0.1:9099';
process.env.METADATA_SERVER_DETECTION ??= 'none';

export const FIRESTORE_URL = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
export const AUTH_URL = new URL(`http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`);
export const FUNCTIONS_URL = new URL(`http://${FIRESTORE_URL.hostname}:5001`);
