import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

import { ScriptError } from './processes.mjs';

export function assertEmulatorPrerequisites() {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new ScriptError(
      'Missing prerequisite: the Firebase CLI. Install it with `npm install --global firebase-tools@14`.',
    );
  }
  // macOS has a `java` stub on PATH even without a runtime, so the command must run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ScriptError(
      'Missing prerequisite: Java. Install version 17 or newer for the Firestore emulator.',
    );
  }
}

export function getChromiumPath() {
  const command = process.env.GATUO_CHROMIUM_PATH ?? 'chromium';
  const chromiumPath = which.sync(command, { nothrow: true });
  if (!chromiumPath) {
    throw new ScriptError(
      `Missing prerequisite: Chromium (${command}). Install it, or set GATUO_CHROMIUM_PATH to its executable.`,
    );
  }
  return chromiumPath;
}

export async function assertPortAvailable({ host, port, serviceName }) {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new ScriptError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} (${serviceName}) is in use. Stop the process that listens on it.`
        : `Cannot listen on ${host}:${port} (${serviceName}): ${error.code}.`,
    );
  }
  await once(server.close(), 'close');
}
