import { spawn } from 'node:child_process';
import { constants } from 'node:os';

const STOP_TIMEOUT_MS = 15_000;

const runningProcesses = new Set();
let shutdownPromise;

/** A failure that its one-line message explains, so it is printed without a stack trace. */
export class ScriptError extends Error {}

function signalProcessGroup(child, signal) {
  try {
    process.kill(-child.pid, signal);
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

/**
 * Starts a command in its own process group, so that it gets exactly one SIGINT: on a second one
 * the Firebase CLI exits without stopping the Firestore emulator.
 */
export function startProcess(command, commandArguments, { env, output = 'inherit' } = {}) {
  if (shutdownPromise) {
    throw new ScriptError(`Cannot start ${command} during shutdown.`);
  }
  const child = spawn(command, commandArguments, {
    detached: true,
    env: { ...process.env, ...env },
    stdio: ['ignore', output, output],
  });
  const exitPromise = new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', (exitCode, signal) => resolve(exitCode ?? signal));
  }).finally(() => runningProcesses.delete(runningProcess));
  const runningProcess = { child, exitPromise };
  runningProcesses.add(runningProcess);
  return runningProcess;
}

export async function runCommand(command, commandArguments, options) {
  const exitStatus = await startProcess(command, commandArguments, options).exitPromise;
  if (exitStatus !== 0) {
    throw new ScriptError(`${command} ${commandArguments[0]} exited with status ${exitStatus}.`);
  }
}

async function stopProcess({ child, exitPromise }) {
  signalProcessGroup(child, 'SIGINT');
  const timeout = setTimeout(() => signalProcessGroup(child, 'SIGKILL'), STOP_TIMEOUT_MS);
  await exitPromise;
  clearTimeout(timeout);
  // Workers can outlive the process that started them.
  signalProcessGroup(child, 'SIGKILL');
}

function shutDown(exitCode) {
  shutdownPromise ??= Promise.allSettled([...runningProcesses].map(stopProcess)).then(() =>
    process.exit(exitCode),
  );
}

function handleFailure(error) {
  if (!shutdownPromise) {
    console.error(error instanceof ScriptError ? error.message : error);
  }
  shutDown(1);
}

/** Runs `main`, then stops every started process, also after a failure or Ctrl-C. */
export function runScript(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', handleFailure);
  main().then(() => shutDown(0), handleFailure);
}
