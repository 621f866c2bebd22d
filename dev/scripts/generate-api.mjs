/** Writes server/openapi.yaml, and the app's API types and input limits from it. With --check, fails on drift instead. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import openapiTypescript, { astToString } from 'openapi-typescript';
import * as prettier from 'prettier';
import * as yaml from 'yaml';

import {
  developmentEnvironment,
  rootDirectory,
  serverDirectory,
} from './environment.mjs';

const HEADER =
  '// Generated from server/openapi.yaml by `npm run generate`. Do not edit.\n\n';
const LIMIT_KEYWORDS = ['minimum', 'maximum', 'maxLength', 'maxItems'];

function mapNonEmpty(object, mapValue) {
  const entries = Object.entries(object)
    .map(([key, value]) => [key, mapValue(value, key)])
    .filter(([, value]) => value !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function collectLimits(property) {
  return mapNonEmpty(property, (value, keyword) => {
    if (keyword === 'items') {
      return collectLimits(value);
    }
    return LIMIT_KEYWORDS.includes(keyword) ? value : undefined;
  });
}

async function formatTypeScript(source) {
  const options = await prettier.resolveConfig(import.meta.filename);
  return prettier.format(HEADER + source, { ...options, parser: 'typescript' });
}

const openapiYaml = execFileSync(
  'poetry',
  ['run', 'python', 'manage.py', 'spectacular', '--validate', '--fail-on-warn'],
  {
    cwd: serverDirectory,
    env: developmentEnvironment,
    encoding: 'utf8',
  },
);
const schema = yaml.parse(openapiYaml);
const limits = mapNonEmpty(schema.components.schemas, (component, name) =>
  name.endsWith('Request')
    ? mapNonEmpty(component.properties, collectLimits)
    : undefined,
);
const types = astToString(
  await openapiTypescript(schema, { defaultNonNullable: false }),
);

const contentByPath = {
  'server/openapi.yaml': openapiYaml,
  'src/services/schema.d.ts': await formatTypeScript(types),
  'src/services/limits.ts': await formatTypeScript(
    `export const limits = ${JSON.stringify(limits)} as const;`,
  ),
};

for (const [relativePath, content] of Object.entries(contentByPath)) {
  const filePath = path.join(rootDirectory, relativePath);
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(
      `${relativePath} differs from the server's schema; run \`npm run generate\`.`,
    );
    process.exitCode = 1;
  }
}
