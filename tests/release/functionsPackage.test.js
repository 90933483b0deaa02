import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';

import { FUNCTIONS_REGION } from '../../functions/domain/index.js';
import { createTemporaryCopy, removeTemporaryCopy } from './temporaryCopy.js';

let directory;

async function runInPackage(command, commandArguments) {
  const { stdout } = await promisify(execFile)(command, commandArguments, {
    cwd: join(directory, 'functions'),
    env: { ...process.env, GCLOUD_PROJECT: 'demo-release', METADATA_SERVER_DETECTION: 'none' },
  });
  return stdout;
}

async function evaluateInPackage(expression) {
  const script = `console.log(JSON.stringify(${expression}))`;
  return JSON.parse(await runInPackage('node', ['--input-type=module', '--eval', script]));
}

// A deploy uploads functions/ alone, without the workspace's lockfile and hoisted packages.
before(async () => {
  directory = await createTemporaryCopy(['functions']);
  await runInPackage('npm', ['install', '--omit=dev', '--no-audit', '--prefer-offline']);
});

after(() => removeTemporaryCopy(directory));

test('functions/ loads by itself and exports only functions of FUNCTIONS_REGION', async () => {
  const regions = await evaluateInPackage(
    "Object.values(await import('./index.js')).flatMap((handler) => handler.__endpoint.region)",
  );

  assert.deepEqual([...new Set(regions)], [FUNCTIONS_REGION]);
});

test('functions/ installs sharp, which it imports lazily, with WebP support', async () => {
  const canEncodeWebp = await evaluateInPackage(
    "(await import('sharp')).default.format.webp.output.buffer",
  );

  assert.equal(canEncodeWebp, true);
});
