import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './lib/paths';
import { runManagementCommand } from './lib/python';
import { runScript } from './lib/script';

const SCHEMA_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'store/api/generated.ts');
const HEADER = '// Generated from server/openapi.yaml by "npm run generate:api". Do not edit.\n';

/** The generator supports neither multipart bodies nor infinite queries. */
const HANDWRITTEN_ENDPOINTS = [
  'uploadPhoto',
  'listNews',
  'listHousing',
  'listPosts',
  'listOwnPosts',
  'listContentChanges',
];

/** Returns the generator's output, split before its first type declaration. */
async function generateSource(excludedEndpoints: string[]) {
  const source = await generateEndpoints({
    schemaFile: SCHEMA_PATH,
    apiFile: './baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    encodePathParams: true,
    useUnknown: true,
    filterEndpoints: (name) => !excludedEndpoints.includes(name),
  });
  const [endpoints, ...types] = String(source).split(/^(?=export type )/m);
  return { endpoints, types: types.join('') };
}

runScript(async () => {
  await runManagementCommand(['spectacular', '--fail-on-warn', '--file', SCHEMA_PATH]);

  // Excluding an endpoint also drops its types, which the handwritten definition needs.
  const { endpoints } = await generateSource(HANDWRITTEN_ENDPOINTS);
  const { types } = await generateSource([]);

  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, await format(HEADER + endpoints + types, formatOptions));
});
