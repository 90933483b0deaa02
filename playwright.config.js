const { defineConfig } = require('@playwright/test');

const HOST = '127.0.0.1';
const PORT = 8082;

// `npm run test:browser` and `npm run screenshots` prepare build/web and the emulators.
module.exports = defineConfig({
  outputDir: 'build/playwright',
  timeout: 60_000,
  // The first call of each function starts an emulator process.
  expect: { timeout: 15_000 },
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://${HOST}:${PORT}`,
    locale: 'zh-TW',
    // Not Taiwan's, so that a time shown in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.GATUO_CHROMIUM_PATH,
      args: ['--disable-background-networking'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      testMatch: '*.spec.js',
      use: { deviceScaleFactor: 2 },
      // The specs share one demo login, and an account is active on one device at a time.
      workers: 1,
    },
    { name: 'benchmark', testDir: 'benchmarks/screens', workers: 1, timeout: 300_000 },
  ],
  webServer: {
    command: `sirv build/web --host ${HOST} --port ${PORT} --single --quiet`,
    url: `http://${HOST}:${PORT}`,
  },
});
