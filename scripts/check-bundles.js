// Exports the Android and iOS release bundles, reports their size and checks their content.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { EXPO_CLI, ROOT_DIRECTORY } = require('./paths');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const MAX_ANDROID_BYTECODE_BYTES = 5_000_000;
const RELEASE_SOURCE_PATTERN = /^(index\.js$|App\.js$|src\/|assets\/|node_modules\/)/;
const TEST_SOURCE_PATTERN = /\.test(\.\w+)?\.js$/;

// Expo ships the bytecode compiler for Linux on x64 only.
const hasBytecodeCompiler = process.platform !== 'linux' || process.arch === 'x64';

const readJson = (file) => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));

function exportBundles() {
  const args = ['export', '--platform', 'android', '--platform', 'ios', '--source-maps'];
  if (!hasBytecodeCompiler) args.push('--no-bytecode');
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', EXPO_OFFLINE: '1', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns the repository's files in a bundle, without the modules that the bundler generates. */
function listSourceFiles(bundle) {
  return readJson(`${bundle}.map`)
    .sources.map((source) => source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''))
    .filter((source) => !source.includes('\0') && fs.existsSync(path.join(ROOT_DIRECTORY, source)));
}

function findProblems(platform, { bundle, assets }) {
  const byteCount = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const fontCount = assets.filter(({ ext }) => ['otf', 'ttf'].includes(ext)).length;
  const sourceFiles = listSourceFiles(bundle);
  const format = hasBytecodeCompiler ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of ${format}, ` +
      `${sourceFiles.length} modules, icon fonts: ${fontCount}`,
  );

  const problems = sourceFiles
    .filter((file) => !RELEASE_SOURCE_PATTERN.test(file) || TEST_SOURCE_PATTERN.test(file))
    .map((file) => `holds ${file}, which is not release code`);
  if (!sourceFiles.includes('App.js')) problems.push('has a source map that does not list App.js');
  if (fontCount !== 1) problems.push(`holds ${fontCount} fonts, expected 1`);
  if (platform === 'android' && byteCount > MAX_ANDROID_BYTECODE_BYTES) {
    problems.push(`has ${byteCount} bytes, above the limit of ${MAX_ANDROID_BYTECODE_BYTES}`);
  }
  return problems;
}

exportBundles();
for (const [platform, files] of Object.entries(readJson('metadata.json').fileMetadata)) {
  for (const problem of findProblems(platform, files)) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}
