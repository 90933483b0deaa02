import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import appConfig from '../../app.config.js';
import { findDevelopmentContent } from './findDevelopmentContent.js';

const OUTPUT_DIRECTORY = 'build/native';
const MAX_BUNDLE_BYTES = 9_000_000;
const MAX_ASSET_BYTES = 4_000_000;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const { fileMetadata } = readJson(join(OUTPUT_DIRECTORY, 'metadata.json'));
// The native build embeds the fonts, so the export does not list them.
const [, fontOptions] = appConfig.plugins.find(([name]) => name === 'expo-font');

for (const platform of appConfig.platforms) {
  describe(`the ${platform} bundle`, () => {
    const { bundle, assets } = fileMetadata[platform];
    const bundleBytes = readFileSync(join(OUTPUT_DIRECTORY, bundle));
    const sourceMap = readJson(join(OUTPUT_DIRECTORY, `${bundle}.map`));

    test('has readable strings and module paths relative to the repository', () => {
      assert.ok(bundleBytes.includes('.cloudfunctions.net'));
      assert.match(sourceMap.sourcesContent[sourceMap.sources.indexOf('/index.js')], /services/);
    });

    test('contains no development module, emulator address or test login', () => {
      assert.deepEqual(findDevelopmentContent({ bundleBytes, sourceMap }), []);
    });

    test(`has at most ${MAX_BUNDLE_BYTES} bytes`, (context) => {
      context.diagnostic(`${bundle}: ${bundleBytes.length} bytes`);
      assert.ok(bundleBytes.length <= MAX_BUNDLE_BYTES, `byteCount=${bundleBytes.length}`);
    });

    test(`has at most ${MAX_ASSET_BYTES} bytes of assets and fonts`, (context) => {
      const assetPaths = new Set(assets.map(({ path }) => join(OUTPUT_DIRECTORY, path)));
      const byteCount = [...assetPaths, ...fontOptions.ios.fonts]
        .map((path) => statSync(path).size)
        .reduce((total, size) => total + size);

      context.diagnostic(`${platform} assets and fonts: ${byteCount} bytes`);
      assert.ok(byteCount <= MAX_ASSET_BYTES, `byteCount=${byteCount}`);
    });
  });
}

test('findDevelopmentContent detects the emulator client and a test login', () => {
  const source = readFileSync('dev/standIns/emulatorClient.js', 'utf8');
  const [{ email }] = readJson('dev/testLogins.json');

  const findings = findDevelopmentContent({
    bundleBytes: Buffer.from(source + email),
    sourceMap: { sources: ['/dev/standIns/emulatorClient.js'], sourcesContent: [source] },
  });

  assert.deepEqual(findings, [
    'Development module: /dev/standIns/emulatorClient.js',
    'Emulator reference: /dev/standIns/emulatorClient.js',
    'Development string: demo-gatuo',
    'Development string: demo-api-key',
    `Development string: ${email}`,
  ]);
});
