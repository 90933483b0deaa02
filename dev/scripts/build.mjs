// Usage: build.mjs [arguments for `expo export`]
import { globSync } from 'tinyglobby';

import { EXPO_ENVIRONMENT } from './expoEnvironment.mjs';
import { runCommand, runScript } from './processes.mjs';

runScript(async () => {
  await runCommand(
    'expo',
    [
      'export',
      '--platform=android',
      '--platform=ios',
      '--output-dir=build/native',
      // The release tests read each bundle's module list from its source map.
      '--source-maps',
      // Metro's cache keeps the inlined values of an earlier .env.
      '--clear',
      ...process.argv.slice(2),
    ],
    { env: EXPO_ENVIRONMENT },
  );
  await runCommand('node', [
    '--test',
    '--test-reporter=spec',
    ...globSync('tests/release/*.test.js'),
  ]);
});
