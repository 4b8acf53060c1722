// Writes server/openapi.json, and from it the app's endpoints, field limits, constants and types.
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import generateTypes, { astToString } from 'openapi-typescript';
import prettier from 'prettier';
import typescript from 'typescript';
import { getPythonPath, ROOT_DIRECTORY, SERVER_DIRECTORY } from './serverEnvironment.mjs';

const SCHEMA_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/redux/api/generated');
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];
/** The tags of routes that the app does not call. */
const EXCLUDED_TAGS = ['health', 'public', 'webhooks'];

async function writeOutput(fileName, source) {
  const filepath = path.join(OUTPUT_DIRECTORY, fileName);
  const options = await prettier.resolveConfig(filepath);
  await writeFile(filepath, await prettier.format(HEADER + source, { ...options, filepath }));
}

async function buildEndpoints() {
  const source = await generateEndpoints({
    schemaFile: SCHEMA_PATH,
    apiFile: '../baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    hooks: true,
    tag: true,
    encodePathParams: true,
    filterEndpoints: (name, { operation }) => !operation.tags?.some((tag) => EXCLUDED_TAGS.includes(tag)),
    endpointOverrides: [{ pattern: /.*/, parameterFilter: (name) => name !== 'X-Workspace-Id' }],
  });
  // The generator emits only TypeScript. This strips the types without checking them.
  return typescript.transpileModule(source, { compilerOptions: { target: 'ESNext', module: 'ESNext' } }).outputText;
}

function mapNonEmpty(object, mapValue) {
  const entries = Object.entries(object ?? {}).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function extractLimits(property) {
  const schema = property.anyOf?.[0] ?? property;
  const limits = Object.fromEntries(Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
  return { ...limits, ...(schema.items && mapNonEmpty({ items: schema.items }, extractLimits)) };
}

function getQuerySchemas(document) {
  const operations = Object.values(document.paths).flatMap(Object.values);
  const entries = operations.map(({ operationId, parameters = [] }) => {
    const queryParameters = parameters.filter((parameter) => parameter.in === 'query');
    return [operationId, { properties: Object.fromEntries(queryParameters.map(({ name, schema }) => [name, schema])) }];
  });
  return Object.fromEntries(entries);
}

function buildLimits(document) {
  const schemas = { ...document.components.schemas, ...getQuerySchemas(document) };
  const limits = mapNonEmpty(schemas, (schema) => mapNonEmpty(schema.properties, extractLimits));
  return `/** Field constraints by schema name and field name, or by operation id and query parameter. */\nexport const limits = ${JSON.stringify(limits)};`;
}

function buildConstants(document) {
  const entries = Object.entries(document['x-constants']);
  return entries.map(([name, value]) => `export const ${name} = ${JSON.stringify(value)};`).join('\n');
}

const json = execFileSync(getPythonPath(), ['-m', 'app.cli', 'export-openapi'], {
  cwd: SERVER_DIRECTORY,
  maxBuffer: Infinity,
});
await writeFile(SCHEMA_PATH, json);
await writeOutput('endpoints.js', await buildEndpoints());
await writeOutput('limits.js', buildLimits(JSON.parse(json)));
await writeOutput('constants.js', buildConstants(JSON.parse(json)));
await writeOutput('schema.d.ts', astToString(await generateTypes(JSON.parse(json))));
