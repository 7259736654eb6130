import { expect } from '@playwright/test';
import QRCode from 'qrcode';

import { startNetworkProxy } from '../networkProxy';
import { captureScreen, isTabletSize } from './capture';
import { collectConsoleProblems } from './consoleProblems';
import { installFakeCamera, installFakeSystemState } from './pageScripts';

const APP_START_TIMEOUT_MS = 90_000;
const BUNDLER_SOCKETS = /\/(hot|message)$/;

/** One phone or tablet: a browser context with its own storage, camera and network. */
export async function openDevice(context, server, { cameraPermission = 'granted' } = {}) {
  const network = await startNetworkProxy(server.url);
  await context.addInitScript(installFakeCamera, cameraPermission);
  await context.addInitScript(installFakeSystemState);
  // A running preview would otherwise reload the page when a file is saved.
  await context.routeWebSocket(BUNDLER_SOCKETS, () => {});
  const page = await context.newPage();

  const showImage = (url) => page.evaluate((value) => window.fakeCamera.showImage(value), url);

  async function setAirplaneMode(isEnabled) {
    network.setMode(isEnabled ? 'offline' : 'online');
    await page.evaluate((value) => window.fakeSystem.setAirplaneMode(value), isEnabled);
  }

  /** Resolves to a function that removes the interception. */
  async function interceptRequests(method, pathPattern, handleRoute) {
    const matchesUrl = (url) =>
      url.origin === network.url &&
      (pathPattern instanceof RegExp
        ? pathPattern.test(url.pathname)
        : url.pathname === pathPattern);
    const handler = (route) =>
      route.request().method() === method ? handleRoute(route) : route.fallback();
    await page.route(matchesUrl, handler);
    return () => page.unroute(matchesUrl, handler);
  }

  return {
    page,
    network,
    isTablet: isTabletSize(page.viewportSize()),
    consoleProblems: collectConsoleProblems(page),

    /** Loads the app. Calling it again is a cold start that keeps the device's storage. */
    async start() {
      const url = `${process.env.PREVIEW_URL}/?api_url=${encodeURIComponent(network.url)}`;
      await page.goto(url, { timeout: APP_START_TIMEOUT_MS });
    },

    /** Submits Sign in and waits for that screen to close. */
    async signIn({ email, password }) {
      await page.getByLabel('Email', { exact: true }).fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
      await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
    },

    goOffline: () => setAirplaneMode(true),
    goOnline: () => setAirplaneMode(false),
    setBackground: (isEnabled) =>
      page.evaluate((value) => window.fakeSystem.setBackground(value), isEnabled),

    camera: {
      showQrCode: async (text) => showImage(await QRCode.toDataURL(text, { width: 320 })),
      showPng: (buffer) => showImage(`data:image/png;base64,${buffer.toString('base64')}`),
      clear: () => showImage(null),
      isOn: () => page.evaluate(() => window.fakeCamera.isOn()),
      setPermission: (permission) =>
        page.evaluate((value) => (window.fakeCamera.permission = value), permission),
    },

    /** Fills the open date or time picker, e.g. with `2030-05-17T21:30`, and confirms it. */
    async pickDateTime(text) {
      await page.getByTestId('date-time-input').fill(text);
      await page.getByRole('button', { name: 'Done', exact: true }).click();
    },

    /** Runs `openPicker`, then answers the file or photo picker with a path or a file payload. */
    async pickFile(openPicker, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(file);
    },

    /** Resolves to the argument of each call of the stand-in `name` since the last start. */
    async getStandInCalls(name) {
      const calls = await page.evaluate(() => window.standInCalls ?? []);
      return calls.filter((call) => call.name === name).map((call) => call.argument);
    },

    /** Keeps matching requests pending, for a loading state. Resolves to `release()`. */
    async holdRequests(method, pathPattern) {
      let releaseRequests;
      const release = new Promise((resolve) => (releaseRequests = resolve));
      await interceptRequests(method, pathPattern, (route) => release.then(() => route.fallback()));
      return releaseRequests;
    },

    /** Answers matching requests with an error, for an error state. Resolves to `restore()`. */
    failRequests(method, pathPattern, { status = 500, code = 'internal_error', ...fields } = {}) {
      const json = { code, message: `Injected ${status} response.`, ...fields };
      const headers = { 'Access-Control-Allow-Origin': '*' };
      return interceptRequests(method, pathPattern, (route) =>
        route.fulfill({ status, json, headers }),
      );
    },

    capture: (name) => captureScreen(page, name),
  };
}
