import { readFileSync } from 'node:fs';

const DEVELOPMENT_PATH = /^\/(dev|tests|benchmarks|src\/testing)\/|\.test\.js$|^\/firebase\.json$/;
const EMULATOR_REFERENCE = /localhost|127\.0\.0\.1|10\.0\.2\.2|connect\w+Emulator|EMULATOR_/;
const DEVELOPMENT_STRINGS = [
  'demo-gatuo',
  'demo-api-key',
  ...JSON.parse(readFileSync('dev/testLogins.json', 'utf8')).map(({ email }) => email),
];

/** Returns one description for each development module, emulator reference and test login. */
export function findDevelopmentContent({ bundleBytes, sourceMap }) {
  // Libraries are exempt: the Firebase SDK contains its own emulator support.
  const projectModules = sourceMap.sources
    .map((path, index) => ({ path, source: sourceMap.sourcesContent[index] }))
    .filter(({ path }) => !path.includes('/node_modules/'));
  return [
    ...projectModules
      .filter(({ path }) => DEVELOPMENT_PATH.test(path))
      .map(({ path }) => `Development module: ${path}`),
    ...projectModules
      .filter(({ source }) => EMULATOR_REFERENCE.test(source))
      .map(({ path }) => `Emulator reference: ${path}`),
    ...DEVELOPMENT_STRINGS.filter((text) => bundleBytes.includes(text)).map(
      (text) => `Development string: ${text}`,
    ),
  ];
}
