import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { PYTHON, PYTHON_PATH, ROOT_DIRECTORY } from '../../scripts/paths';
import { findFreePort, LOOPBACK_HOST, startHttpProcess } from './processes';

const SERVER_SCRIPT = path.join(ROOT_DIRECTORY, 'test', 'server.py');

/**
 * Starts test/server.py on a free port, with a new, migrated and empty PostgreSQL database.
 * `settings` adds environment variables. `stop` drops the database again.
 */
export async function startTestServer(settings) {
  const port = await findFreePort();
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'waybill-test-'));
  const mailFile = path.join(directory, 'mail.jsonl');
  await fs.writeFile(mailFile, '');
  const env = {
    ...process.env,
    ...settings,
    PYTHONPATH: PYTHON_PATH,
    API_PORT: String(port),
    TEST_DATABASE_NAME: `waybill_e2e_${randomUUID().replaceAll('-', '')}`,
    TEST_MAIL_FILE: mailFile,
    UPLOAD_DIRECTORY: path.join(directory, 'uploads'),
  };

  const startProcess = () =>
    startHttpProcess(PYTHON, [SERVER_SCRIPT, 'serve'], { env, readyUrl: `${url}/health` });
  const runCommand = (...args) => promisify(execFile)(PYTHON, [SERVER_SCRIPT, ...args], { env });

  async function removeData() {
    await runCommand('drop-database');
    await fs.rm(directory, { recursive: true });
  }

  let serverProcess = await startProcess().catch(async (error) => {
    await Promise.allSettled([removeData()]);
    throw error;
  });

  return {
    url,
    getLog: () => serverProcess.getOutput(),

    /** Runs `flask <args>` against this server's database. */
    runFlask: (...args) => runCommand('flask', ...args),

    /** Resolves to the `{recipient, subject, body}` of each mail to `recipient`, oldest first. */
    async readMail(recipient) {
      const lines = (await fs.readFile(mailFile, 'utf8')).split('\n').filter(Boolean);
      return lines.map((line) => JSON.parse(line)).filter((mail) => mail.recipient === recipient);
    },

    /** Kills the process and starts it again on the same port and database. */
    async restart() {
      await serverProcess.stop();
      serverProcess = await startProcess();
    },

    async stop() {
      await serverProcess.stop();
      await removeData();
    },
  };
}
