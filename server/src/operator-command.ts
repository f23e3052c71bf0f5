import { parseArgs } from 'node:util';
import type { z } from 'zod';
import type { App } from './app';
import { ValidationError } from './common/errors';
import { connectProductionApp } from './production-app';

/** Reads one `--name value` option for each field of `schema`, or exits with the names of the invalid ones. */
export function readOptions<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, { type: 'string' } as const]),
  );
  const nonEmptyValues = Object.entries(parseArgs({ options }).values).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyValues));
  if (result.success) return result.data;
  for (const issue of result.error.issues) {
    console.error(`Option --${String(issue.path[0])} is missing or invalid: ${issue.message}`);
  }
  process.exit(1);
}

/** Prints what `command` returns. The fields of a `ValidationError` are reported as options. */
export async function runOperatorCommand(
  command: (modules: App['modules']) => Promise<string>,
): Promise<void> {
  const app = await connectProductionApp();
  try {
    console.log(await command(app.modules));
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    for (const [name, rule] of Object.entries(error.fields ?? {}))
      console.error(`Option --${name} is invalid: ${rule}`);
    process.exitCode = 1;
  } finally {
    await app.close();
  }
}
