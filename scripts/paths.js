const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** The interpreter of the environment that `poetry -C server install` creates. */
const PYTHON = path.join(
  SERVER_DIRECTORY,
  '.venv',
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);

const EXPO_CLI = require.resolve('expo/bin/cli');

module.exports = { EXPO_CLI, PYTHON, ROOT_DIRECTORY, SERVER_DIRECTORY };
