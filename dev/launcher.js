// Starts the development server and Expo, and stops both when either ends.
// Options: --server-only, --in-memory. Any others go to `expo start`.
const { spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const { EXPO_CLI, PYTHON, PYTHON_PATH } = require('../scripts/paths');

const LAUNCHER_OPTIONS = ['--server-only', '--in-memory'];
const POLL_INTERVAL_MS = 200;
const REQUIRED_PYTHON_MODULES = 'flask_cors, flask_socketio, psycopg';

const options = process.argv.slice(2);
const children = new Set();
let isStopping = false;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function stopChildren(exitCode) {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  for (const child of children) child.kill();
}

function startChild(command, args, spawnOptions) {
  const child = spawn(command, args, { cwd: __dirname, ...spawnOptions });
  children.add(child);
  child.on('exit', (exitCode, signal) => {
    children.delete(child);
    stopChildren(signal === 'SIGINT' ? 0 : (exitCode ?? 1));
  });
}

function getServerEnvironment() {
  const env = {
    ...process.env,
    PYTHONPATH: PYTHON_PATH,
    // A phone reaches the server over the local network.
    API_HOST: process.env.API_HOST || (options.includes('--localhost') ? '127.0.0.1' : '0.0.0.0'),
    API_PORT: process.env.API_PORT || '8000',
  };
  // A Celery worker could not share an in-memory database.
  if (options.includes('--in-memory')) return { ...env, DATABASE_URL: 'sqlite://', REDIS_URL: '' };
  return env;
}

async function checkPrerequisites({ API_HOST, API_PORT }) {
  if (spawnSync(PYTHON, ['-c', `import ${REQUIRED_PYTHON_MODULES}`]).status !== 0) {
    exitWithMessage("The server's packages are missing: run `poetry -C server install`.");
  }
  try {
    const probe = net.createServer().listen(Number(API_PORT), API_HOST);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  } catch (error) {
    exitWithMessage(`Cannot listen on port ${API_PORT} (${error.code}): set API_PORT to another.`);
  }
}

/** Resolves to false if the server exits first. */
async function waitForServer(url) {
  while (!isStopping) {
    if (await fetch(`${url}/health`).catch(() => null)) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

function startCelery(spawnOptions) {
  const celeryArgs = ['-m', 'celery', '--quiet', '--app', 'dev.server.worker'];
  const scheduleFile = path.join(__dirname, 'celerybeat-schedule');
  startChild(PYTHON, [...celeryArgs, 'worker', '--pool', 'solo'], spawnOptions);
  startChild(PYTHON, [...celeryArgs, 'beat', '--schedule', scheduleFile], spawnOptions);
}

function startExpo(apiPort) {
  const expoOptions = options.filter((option) => !LAUNCHER_OPTIONS.includes(option));
  startChild(process.execPath, [EXPO_CLI, 'start', ...expoOptions], {
    env: { ...process.env, EXPO_PUBLIC_DEMO_API_PORT: apiPort },
    stdio: 'inherit',
  });
}

async function main() {
  const env = getServerEnvironment();
  await checkPrerequisites(env);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopChildren(0));

  // Only Expo reads the keyboard.
  const serverOptions = { env, stdio: ['ignore', 'inherit', 'inherit'] };
  startChild(PYTHON, ['-m', 'dev.server'], serverOptions);
  const apiUrl = `http://${env.API_HOST.replace('0.0.0.0', '127.0.0.1')}:${env.API_PORT}`;
  if (!(await waitForServer(apiUrl))) return;
  console.log(`The API is running at ${apiUrl}\n`);

  if (env.REDIS_URL) startCelery(serverOptions);
  if (!options.includes('--server-only')) startExpo(env.API_PORT);
}

main();
