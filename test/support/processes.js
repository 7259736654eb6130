import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

export async function findFreePort() {
  const server = net.createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

const isAnswering = (url) =>
  fetch(url).then(
    (response) => response.ok,
    () => false,
  );

/** Starts a process and resolves, once `readyUrl` answers, to `{getOutput(), stop()}`. */
export async function startHttpProcess(command, args, { readyUrl, ...spawnOptions }) {
  const child = spawn(command, args, { ...spawnOptions, stdio: ['ignore', 'pipe', 'pipe'] });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }

  async function stop() {
    child.kill('SIGKILL');
    await exit;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isAnswering(readyUrl))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`${command} ${args.join(' ')} did not answer at ${readyUrl}:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { getOutput: () => output, stop };
}
