import { readFileSync, writeFileSync } from 'node:fs';

import openapiTypeScript, { astToString } from 'openapi-typescript';

const OPENAPI_URL = new URL('../../backend/openapi.json', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../src/types/generated/', import.meta.url);
const HEADER =
  '// Generated from backend/openapi.json by `npm run generate`. Do not edit.\n\n';

const document = JSON.parse(readFileSync(OPENAPI_URL, 'utf8'));
const types = astToString(await openapiTypeScript(document));
const limits = JSON.stringify(document['x-limits'], null, 2);

writeFileSync(new URL('openapi.ts', OUTPUT_DIRECTORY), HEADER + types);
writeFileSync(
  new URL('limits.ts', OUTPUT_DIRECTORY),
  `${HEADER}export const LIMITS = ${limits} as const;\n`,
);
