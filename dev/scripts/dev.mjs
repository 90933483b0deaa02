import { setTimeout as sleep } from 'node:timers/promises';

import { SCHEDULED_JOBS } from '../../functions/scheduledJobs.js';
import { refreshDemoData, seedDemoData } from '../demoData/index.mjs';
import { createDemoOpponents } from '../demoOpponents/index.mjs';
import {
  connectToEmulators,
  EMULATOR_LOG_PATH,
  LOOPBACK_HOST,
  startEmulators,
} from './emulators.mjs';
import { EXPO_ENVIRONMENT } from './expoEnvironment.mjs';
import { assertPortAvailable } from './prerequisites.mjs';
import { runCommand, runScript } from './processes.mjs';

const METRO_PORT = 8081;
const JOB_INTERVAL_MS = 15_000;
const OPPONENT_INTERVAL_MS = 500;
const POLL_INTERVAL_MS = 250;

const host = process.env.GATUO_DEV_HOST || LOOPBACK_HOST;
const metroUrl = `http://${host}:${METRO_PORT}`;

// The emulator does not fire onSchedule.
async function runJobsPeriodically({ db, auth }) {
  // The refresh runs first, so that the jobs do not expire the demo data after a system suspend.
  const jobs = { refreshDemoData: { run: refreshDemoData }, ...SCHEDULED_JOBS };
  while (true) {
    await sleep(JOB_INTERVAL_MS);
    for (const [name, job] of Object.entries(jobs)) {
      await job
        .run({ db, auth, nowMs: Date.now() })
        .catch((error) => console.error(`Job ${name} failed:`, error));
    }
  }
}

async function runOpponentsPeriodically({ auth, db }) {
  const { runDueActions } = createDemoOpponents({ auth, db, host });
  while (true) {
    await sleep(OPPONENT_INTERVAL_MS);
    await runDueActions(Date.now()).catch((error) =>
      console.error('Demo opponents failed:', error),
    );
  }
}

function runMetro() {
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return runCommand(
    'expo',
    ['start', 'dev', '--dev-client', '--web', hostOption, `--port=${METRO_PORT}`],
    {
      env: {
        ...EXPO_ENVIRONMENT,
        BROWSER: 'none',
        EXPO_PUBLIC_EMULATOR_HOST: host,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // Binds --localhost to 127.0.0.1 also where that name resolves to ::1 first.
        NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
      },
    },
  );
}

function checkMetroReady() {
  return fetch(`${metroUrl}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

async function printAddressWhenReady() {
  while (!(await checkMetroReady())) {
    await sleep(POLL_INTERVAL_MS);
  }
  console.log(`
尬陀 is running. Press Ctrl-C to stop.
  Browser preview and development build: ${metroUrl}
  Emulator log: ${EMULATOR_LOG_PATH}
`);
}

runScript(async () => {
  await assertPortAvailable({ host, port: METRO_PORT, serviceName: 'Metro' });
  // The single process listens for a debugger on `host`, which must not be a network address.
  const isSingleProcess = host === LOOPBACK_HOST;
  const { failurePromise } = await startEmulators({ host, isSingleProcess });
  const { auth, db } = connectToEmulators(host);
  await seedDemoData({ auth, db, nowMs: Date.now() });
  await Promise.race([
    failurePromise,
    runMetro(),
    runOpponentsPeriodically({ auth, db }),
    printAddressWhenReady().then(() => runJobsPeriodically({ db, auth })),
  ]);
});
