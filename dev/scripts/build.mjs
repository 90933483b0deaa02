import { EXPO_ENVIRONMENT } from './expoEnvironment.mjs';
import { runCommand, runScript } from './processes.mjs';

runScript(() =>
  runCommand(
    'expo',
    [
      'export',
      '--platform=android',
      '--platform=ios',
      '--output-dir=build/native',
      // Metro's cache keeps the inlined values of an earlier .env.
      '--clear',
      ...process.argv.slice(2),
    ],
    { env: EXPO_ENVIRONMENT },
  ),
);
