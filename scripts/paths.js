const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** The interpreter of the environment that `poetry -C server install` creates. */
const PYTHON = path.join(
  SERVER_DIRECTORY,
  '.venv',
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);

/** Makes both `dev.server` and `waybill` importable. */
const PYTHON_PATH = [ROOT_DIRECTORY, SERVER_DIRECTORY].join(path.delimiter);

const EXPO_CLI = require.resolve('expo/bin/cli');

module.exports = { EXPO_CLI, PYTHON, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY };
