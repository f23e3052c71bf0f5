import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { TestServer } from './test-server';

/** Runs `src/commands/<name>.ts` on the test server's database, and returns its standard output. */
export async function runCommand(server: TestServer, name: string, options: string[] = []): Promise<string> {
  const { DATABASE_URL, JWT_SECRET, PUBLIC_URL, MEDIA_DIRECTORY, SMTP_URL } = server.dependencies.config;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `src/commands/${name}.ts`, ...options],
    {
      env: { DATABASE_URL, JWT_SECRET, PUBLIC_URL, MEDIA_DIRECTORY, SMTP_URL },
    },
  );
  return stdout;
}
