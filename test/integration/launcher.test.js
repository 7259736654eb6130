import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';

import demoAccounts from '../../dev/demo-accounts.json';
import { ROOT_DIRECTORY } from '../../scripts/paths';
import { createAccountClient } from '../support/apiClient';
import { findFreePort, LOOPBACK_HOST } from '../support/processes';

const LAUNCHER = path.join(ROOT_DIRECTORY, 'dev', 'launcher.js');

/** Resolves once the launcher reports a running API, or exits. */
async function startLauncher(options, settings) {
  const port = settings?.API_PORT ?? (await findFreePort());
  const child = spawn(process.execPath, [LAUNCHER, '--server-only', '--localhost', ...options], {
    env: { ...process.env, API_PORT: port, REDIS_URL: '', ...settings },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  await new Promise((resolve) => {
    exitCode.then(resolve);
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        output += text;
        if (output.includes('The API is running')) resolve();
      });
    }
  });
  return { child, exitCode, output, url: `http://${LOOPBACK_HOST}:${port}` };
}

describe('the in-memory server', () => {
  let launcher;

  const createClient = (role) =>
    createAccountClient(
      launcher.url,
      demoAccounts.find((account) => account.role === role),
    );

  async function listValues(resource, field) {
    const { items } = await createClient('agent')('GET', resource);
    return [...new Set(items.map((item) => item[field]))].sort();
  }

  beforeAll(async () => {
    launcher = await startLauncher(['--in-memory']);
  });

  afterAll(async () => {
    launcher.child.kill();
    await launcher.exitCode;
  });

  test('prints every demo login', () => {
    for (const { email } of demoAccounts) expect(launcher.output).toContain(email);
  });

  test("prints a booking ID that boards on the demo captain's next trip", async () => {
    const request = createClient('captain');
    const [, bookingCode] = launcher.output.match(/^ {2}([A-Z\d]{8}) /m);
    const { items } = await request('GET', '/trips');
    const nextTrip = items.find((trip) => trip.status === 'scheduled');

    const body = { id: crypto.randomUUID(), scanned_value: bookingCode };
    const outcome = await request('POST', `/trips/${nextTrip.id}/validations`, body);

    expect(outcome.result).toBe('valid');
  });

  test.each([
    ['/companies', 'code', ['DECCAN', 'KONKAN']],
    ['/accounts', 'role', ['agent', 'captain', 'operator']],
    ['/accounts', 'status', ['approved', 'pending', 'rejected', 'suspended']],
    ['/trips', 'status', ['arrived', 'cancelled', 'departed', 'in_progress', 'scheduled']],
  ])('holds %s of every %s', async (resource, field, expectedValues) => {
    expect(await listValues(resource, field)).toEqual(expectedValues);
  });

  test('books no bus above its capacity', async () => {
    expect(Math.min(...(await listValues('/trips', 'remaining_capacity')))).toBeGreaterThan(0);
  });
});

test('an interrupt stops the server', async () => {
  const { child, exitCode, url } = await startLauncher(['--in-memory']);

  child.kill('SIGINT');

  expect(await exitCode).toBe(0);
  await expect(fetch(`${url}/health`)).rejects.toThrow();
});

test('without PostgreSQL, one line says what to do', async () => {
  const DATABASE_URL = `postgresql://waybill:hunter2@${LOOPBACK_HOST}:${await findFreePort()}/dev`;

  const { exitCode, output } = await startLauncher([], { DATABASE_URL });

  expect(await exitCode).toBe(1);
  expect(output).toMatch(/^Cannot use PostgreSQL .* `npm run dev:in-memory`\.\n$/);
  expect(output).not.toContain('hunter2');
});

test('with its port in use, one line says what to do', async () => {
  const otherServer = net.createServer().listen(0, LOOPBACK_HOST);
  await once(otherServer, 'listening');

  const { exitCode, output } = await startLauncher([], { API_PORT: otherServer.address().port });
  otherServer.close();

  expect(await exitCode).toBe(1);
  expect(output).toMatch(/^Cannot listen on port .* set API_PORT to another\.\n$/);
});
