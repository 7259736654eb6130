import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { EXPO_CLI, PYTHON, ROOT_DIRECTORY } from '../../../scripts/paths';
import { findFreePort, LOOPBACK_HOST, startHttpProcess } from '../processes';

/**
 * Exports the browser preview and serves it at PREVIEW_URL, unless that is already set. It is a
 * development build, in which React reports its warnings, unless PREVIEW_MODE is `production`.
 */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  const outputDirectory = path.join(ROOT_DIRECTORY, 'dev', 'build', process.env.TEST_RUN_ID);
  const modeOptions = process.env.PREVIEW_MODE === 'production' ? [] : ['--dev', '--no-minify'];
  execFileSync(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', outputDirectory, ...modeOptions],
    { cwd: path.join(ROOT_DIRECTORY, 'dev'), env: { ...process.env, EXPO_OFFLINE: '1' } },
  );

  const port = await findFreePort();
  process.env.PREVIEW_URL = `http://${LOOPBACK_HOST}:${port}`;
  const fileServer = await startHttpProcess(
    PYTHON,
    ['-m', 'http.server', String(port), '--bind', LOOPBACK_HOST, '--directory', outputDirectory],
    { readyUrl: process.env.PREVIEW_URL },
  );

  return async () => {
    await fileServer.stop();
    fs.rmSync(outputDirectory, { recursive: true });
  };
}
