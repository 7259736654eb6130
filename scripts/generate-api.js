// Writes server/openapi.json, then the app's API types and endpoints from it.
// With --check it writes nothing and fails if one of them is stale.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { generateEndpoints } = require('@rtk-query/codegen-openapi');
const { astToString, default: generateTypeNodes } = require('openapi-typescript');
const prettier = require('prettier');
const ts = require('typescript');

const { PYTHON, ROOT_DIRECTORY, SERVER_DIRECTORY } = require('./paths');

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

function exportOpenApi() {
  return execFileSync(PYTHON, ['-m', 'waybill.openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** The generator names an argument after its schema, and names an anonymous one `body`. */
function anonymizeRequestBodies(document) {
  const operations = Object.values(document.paths).flatMap(Object.values);
  for (const operation of operations) {
    for (const content of Object.values(operation.requestBody?.content ?? {})) {
      content.schema = { type: 'object' };
    }
  }
  return document;
}

async function generateEndpointsSource(openApiText) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'waybill-api-'));
  try {
    const schemaFile = path.join(directory, 'openapi.json');
    fs.writeFileSync(schemaFile, JSON.stringify(anonymizeRequestBodies(JSON.parse(openApiText))));
    const typeScriptSource = await generateEndpoints({
      schemaFile,
      apiFile: '../baseApi',
      apiImport: 'baseApi',
      exportName: 'generatedApi',
      encodePathParams: true,
      filterEndpoints: (_name, operation) => !operation.path.startsWith('/marketplace'),
    });
    // The generator emits only TypeScript.
    const compilerOptions = { module: ts.ModuleKind.ESNext, target: ts.ScriptTarget.ESNext };
    return ts.transpileModule(typeScriptSource, { compilerOptions }).outputText;
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

async function formatSource(filepath, source) {
  const options = await prettier.resolveConfig(path.join(ROOT_DIRECTORY, filepath));
  return prettier.format(HEADER + source, { ...options, filepath });
}

async function generateFiles() {
  const openApiText = exportOpenApi();
  const sources = {
    'src/services/generated/endpoints.js': await generateEndpointsSource(openApiText),
    'src/services/generated/schema.d.ts': astToString(await generateTypeNodes(openApiText)),
  };
  const files = { 'server/openapi.json': openApiText };
  for (const [file, source] of Object.entries(sources)) {
    files[file] = await formatSource(file, source);
  }
  return files;
}

async function main() {
  const isCheck = process.argv.includes('--check');
  for (const [file, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, file);
    if (fs.existsSync(filePath) && fs.readFileSync(filePath, 'utf8') === content) continue;
    if (isCheck) {
      console.error(`${file} is stale. Run \`npm run generate:api\`.`);
      process.exitCode = 1;
    } else {
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, content);
      console.log(`Wrote ${file}`);
    }
  }
}

main();
