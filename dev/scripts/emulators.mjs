import { createWriteStream } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import pTimeout from 'p-timeout';

import { assertEmulatorPrerequisites, assertPortAvailable } from './prerequisites.mjs';
import { ScriptError, startProcess } from './processes.mjs';

export const LOOPBACK_HOST = '127.0.0.1';
export const EMULATOR_LOG_PATH = 'build/emulators.log';

const PROJECT_ID = 'demo-gatuo';
const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const GENERATED_CONFIG_PATH = 'firebase.emulators.json';
const START_TIMEOUT_MS = 180_000;

const firebaseConfig = JSON.parse(await readFile('firebase.json', 'utf8'));

// The Firebase CLI has no host option, so the host goes into a copy of firebase.json.
async function writeEmulatorConfig(host) {
  const config = structuredClone(firebaseConfig);
  for (const name of EMULATOR_NAMES) {
    config.emulators[name].host = host;
  }
  await writeFile(GENERATED_CONFIG_PATH, JSON.stringify(config));
}

function waitUntilReady(cliOutput) {
  return new Promise((resolve, reject) => {
    createInterface({ input: cliOutput }).on('line', (line) => {
      // The CLI reports itself ready even when it could not load the functions.
      if (line.includes('Failed to load function definition')) {
        reject(new ScriptError(`The functions failed to load. See ${EMULATOR_LOG_PATH}.`));
      } else if (line.includes('All emulators ready')) {
        resolve();
      }
    });
  });
}

/**
 * Resolves when the emulators accept requests. `failurePromise` rejects when they exit.
 * `isSingleProcess` starts each function faster, but serialises the calls.
 */
export async function startEmulators({ host = LOOPBACK_HOST, isSingleProcess = false } = {}) {
  assertEmulatorPrerequisites();
  for (const name of EMULATOR_NAMES) {
    const { port } = firebaseConfig.emulators[name];
    await assertPortAvailable({ host, port, serviceName: `${name} emulator` });
  }
  await writeEmulatorConfig(host);
  await mkdir('build', { recursive: true });

  console.log('Starting the Firebase emulators...');
  const { child, exitPromise } = startProcess(
    'firebase',
    [
      'emulators:start',
      `--only=${EMULATOR_NAMES.join(',')}`,
      `--project=${PROJECT_ID}`,
      `--config=${GENERATED_CONFIG_PATH}`,
      ...(isSingleProcess ? ['--inspect-functions'] : []),
    ],
    {
      output: 'pipe',
      env: { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
    },
  );
  const logStream = createWriteStream(EMULATOR_LOG_PATH);
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });

  const failurePromise = exitPromise.then((exitStatus) => {
    throw new ScriptError(
      `The emulators exited with status ${exitStatus}. See ${EMULATOR_LOG_PATH}.`,
    );
  });
  await pTimeout(Promise.race([waitUntilReady(child.stdout), failurePromise]), {
    milliseconds: START_TIMEOUT_MS,
    message: new ScriptError(
      `The emulators were not ready after ${START_TIMEOUT_MS} ms. See ${EMULATOR_LOG_PATH}.`,
    ),
  });
  return { failurePromise };
}

/** Points this process and its children at the emulators, and returns Admin SDK clients. */
export function connectToEmulators(host = LOOPBACK_HOST) {
  const { auth, firestore } = firebaseConfig.emulators;
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${auth.port}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${firestore.port}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  const app = initializeApp({ projectId: PROJECT_ID });
  return { auth: getAuth(app), db: getFirestore(app) };
}
