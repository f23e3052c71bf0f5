// Writes openapi.json from the route definitions. With --check, fails if the file is out of date.
import { readFile, writeFile } from 'node:fs/promises';
import { App } from '../src/app';
import { createOpenApiDocument } from '../src/common/openapi';
import { createDevDependencies } from './dev-dependencies';

const fileUrl = new URL('../openapi.json', import.meta.url);
const { routes } = new App(createDevDependencies());
const json = `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(fileUrl, json);
} else if ((await readFile(fileUrl, 'utf8')) !== json) {
  console.error('openapi.json differs from the route definitions. Run "npm run generate:api" in the root.');
  process.exitCode = 1;
}
