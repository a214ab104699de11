// Generates the app's endpoints, form constraints and offline query list from the OpenAPI file.
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parse } from 'yaml';

type Schema = Record<string, unknown> & { $ref?: string; properties?: Record<string, Schema> };

interface Operation {
  operationId: string;
  parameters?: unknown[];
  security?: object[];
  requestBody?: { content: Record<string, { schema: Schema }> };
  'x-offline'?: boolean;
}

interface ApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
}

const outputDirectory = 'src/lib/api/generated';
const header =
  '// Code generated from server/api/openapi.yaml by `npm run generate`. DO NOT EDIT.\n';
const constraintKeywords = [
  'minLength',
  'maxLength',
  'pattern',
  'minimum',
  'maximum',
  'maxItems',
  'enum',
  'x-error-message',
  'x-mountain-time-longitude',
];

const apiDocument: ApiDocument = parse(readFileSync('server/api/openapi.yaml', 'utf8'));
const routes = Object.entries(apiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({ method, path, operation })),
);

function writeOutput(path: string, content: string) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

function writeConstant(path: string, name: string, value: unknown) {
  writeOutput(
    path,
    `${header}export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`,
  );
}

async function writeEndpoints() {
  // The generator names a referenced body after its schema; wrapped in allOf, it is always `body`.
  for (const { operation } of routes) {
    for (const mediaType of Object.values(operation.requestBody?.content ?? {})) {
      mediaType.schema = { allOf: [mediaType.schema] };
    }
  }
  const schemaFile = '.cache/openapi.json';
  writeOutput(schemaFile, JSON.stringify(apiDocument));
  const source = await generateEndpoints({
    schemaFile,
    apiFile: '../baseApi',
    apiImport: 'baseApi',
    exportName: 'api',
    hooks: true,
    tag: true,
    encodePathParams: true,
    useUnknown: true,
  });
  writeOutput(`${outputDirectory}/endpoints.ts`, header + source);
}

/** Returns the constraints of each schema that has some. Nested objects are listed on their own. */
function collectConstraints(schemas: Record<string, Schema>, includesObjects: boolean): object {
  const entries = Object.entries(schemas).map(([name, reference]) => {
    const schema =
      apiDocument.components.schemas[reference.$ref?.split('/').at(-1) ?? ''] ?? reference;
    if (schema.properties && includesObjects) {
      return [name, collectConstraints(schema.properties, false)];
    }
    const keywords = constraintKeywords.filter(keyword => keyword in schema);
    return [name, Object.fromEntries(keywords.map(keyword => [keyword, schema[keyword]]))];
  });
  return Object.fromEntries(entries.filter(([, found]) => Object.keys(found).length > 0));
}

writeConstant(
  `${outputDirectory}/constraints.ts`,
  'constraints',
  collectConstraints(apiDocument.components.schemas, true),
);
writeConstant(
  `${outputDirectory}/offlineQueries.ts`,
  'offlineQueries',
  routes
    .filter(({ operation }) => operation['x-offline'])
    .map(({ operation }) => ({
      endpointName: operation.operationId,
      hasParameters: Boolean(operation.parameters),
    })),
);
writeConstant(
  'dev/fakes/api/generated/routes.ts',
  'routes',
  routes.map(({ method, path, operation }) => ({
    endpointName: operation.operationId,
    method,
    path,
    requiresToken: operation.security === undefined,
  })),
);
writeEndpoints();
