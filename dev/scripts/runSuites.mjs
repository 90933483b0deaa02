// Usage: runSuites.mjs <suite>[,<suite>...] [arguments for the suite's runner]
import { globSync } from 'tinyglobby';

import { clearIsolatedProjectIds } from '../../tests/support/isolatedProjects.js';
import { refreshDemoData, seedDemoData } from '../demoData/index.mjs';
import { connectToEmulators, LOOPBACK_HOST, startEmulators } from './emulators.mjs';
import { EXPO_ENVIRONMENT } from './expoEnvironment.mjs';
import { getChromiumPath } from './prerequisites.mjs';
import { runCommand, runScript, ScriptError } from './processes.mjs';

// Tests and benchmarks import some of the app's modules, whose package declares no module type.
const NODE_WARNING_OPTION = '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON';
const SERVER_TEST_PATHS = ['functions', 'tests/rules', 'tests/functions'];

const [suiteList, ...runnerArguments] = process.argv.slice(2);
const shouldReuseEmulators = process.env.GATUO_REUSE_EMULATORS === '1';

function runNodeTests(defaultPaths) {
  const options = runnerArguments.filter((argument) => argument.startsWith('-'));
  const paths = runnerArguments.filter((argument) => !argument.startsWith('-'));
  // Node 20 takes no globs and Node 22 no directories, so both get a list of files.
  const testFiles = (paths.length > 0 ? paths : defaultPaths).flatMap((path) =>
    path.endsWith('.js')
      ? path
      : globSync('**/*.test.js', { cwd: path, absolute: true, ignore: '**/node_modules' }),
  );
  if (testFiles.length === 0) {
    throw new ScriptError(`No *.test.js file in ${paths.join(', ')}.`);
  }
  return runCommand('node', [
    NODE_WARNING_OPTION,
    '--test',
    '--test-reporter=spec',
    ...options,
    ...testFiles,
  ]);
}

async function runPlaywright(projectName, { auth, db }) {
  const chromiumPath = getChromiumPath();
  // The project root, dev, must be the last argument; the output directory is relative to it.
  await runCommand('expo', ['export', '--platform=web', '--output-dir=../build/web', 'dev'], {
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_EMULATOR_HOST: LOOPBACK_HOST },
  });
  const prepareDemoData = shouldReuseEmulators ? refreshDemoData : seedDemoData;
  await prepareDemoData({ auth, db, nowMs: Date.now() });
  await runCommand('playwright', ['test', `--project=${projectName}`, ...runnerArguments], {
    env: { GATUO_CHROMIUM_PATH: chromiumPath },
  });
}

const SUITES = {
  screenBenchmark: (clients) => runPlaywright('benchmark', clients),
  server: () => runNodeTests(SERVER_TEST_PATHS),
  indexes: () => runNodeTests(['tests/indexes']),
  browser: (clients) => runPlaywright('e2e', clients),
  screenshots: (clients) => runPlaywright('screenshots', clients),
  benchmark: () =>
    runCommand('node', [NODE_WARNING_OPTION, 'benchmarks/run.js', ...runnerArguments]),
};

runScript(async () => {
  if (!shouldReuseEmulators) {
    await startEmulators();
    clearIsolatedProjectIds();
  }
  const clients = connectToEmulators();
  for (const suiteName of suiteList.split(',')) {
    await SUITES[suiteName](clients);
  }
});
