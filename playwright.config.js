const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const { TIME_ZONE } = require('./test/support/timeZone');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Without a result Playwright uses the browser of `npx playwright install chromium`. */
function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  return CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find((candidate) => fs.existsSync(candidate));
}

// Workers inherit the id, so concurrent runs keep their files apart.
process.env.TEST_RUN_ID ??= String(process.pid);

module.exports = defineConfig({
  globalSetup: './test/support/e2e/globalSetup.js',
  outputDir: `test-results/${process.env.TEST_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots-phone', testDir: 'test/screenshots' },
    {
      name: 'screenshots-tablet',
      testDir: 'test/screenshots',
      use: { viewport: { width: 1180, height: 820 } },
    },
    { name: 'benchmarks', testDir: 'test/benchmarks', timeout: 600_000 },
  ],
});
