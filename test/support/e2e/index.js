import { test as baseTest, expect } from '@playwright/test';

import { createSeed } from '../seed';
import { startTestServer } from '../testServer';
import { openDevice } from './device';

async function startBackend() {
  const server = await startTestServer();
  return { server, seed: createSeed(server) };
}

export const test = baseTest.extend({
  /** `test.use({ hasEmptyDatabase: true })` gives each test a server of its own. */
  hasEmptyDatabase: [false, { option: true }],

  getSharedBackend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      let backend;
      await provide(async () => (backend ??= await startBackend()));
      await backend?.server.stop();
    },
    { scope: 'worker' },
  ],

  backend: async ({ hasEmptyDatabase, getSharedBackend }, provide, testInfo) => {
    const backend = await (hasEmptyDatabase ? startBackend() : getSharedBackend());
    const logStart = backend.server.getLog().length;
    await provide(backend);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: backend.server.getLog().slice(logStart) });
    }
    if (hasEmptyDatabase) await backend.server.stop();
  },

  server: ({ backend }, provide) => provide(backend.server),
  seed: ({ backend }, provide) => provide(backend.seed),
  company: async ({ seed }, provide) => provide(await seed.createCompany()),

  /**
   * `openApp(account, options)` starts the app on a new device, signed in unless `account` is
   * null. Options: `cameraPermission`, `beforeStart(device)` and any browser context option.
   * The test fails if the app logs a warning or an error.
   */
  openApp: async ({ browser, server }, provide) => {
    const devices = [];
    await provide(async (account, { cameraPermission, beforeStart, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      const device = await openDevice(context, server, { cameraPermission });
      devices.push(device);
      await beforeStart?.(device);
      await device.start();
      if (account) await device.signIn(account);
      return device;
    });

    const consoleProblems = devices.flatMap((device) => device.consoleProblems);
    for (const { page, network } of devices) {
      await page.context().close();
      await network.stop();
    }
    expect(consoleProblems, 'warnings and errors that the app logged').toEqual([]);
  },
});

export { expect };
