import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

test('the lockfile names no registry other than the default of npm', () => {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));

  const otherUrls = Object.values(packages)
    .filter(({ resolved, link }) => resolved && !link)
    .map(({ resolved }) => resolved)
    .filter((url) => !url.startsWith('https://registry.npmjs.org/'));

  assert.deepEqual(otherUrls, []);
});
