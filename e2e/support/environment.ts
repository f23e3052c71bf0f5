import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const API_PORT = Number(process.env.E2E_PORT ?? 3100);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
const APP_URL = `http://127.0.0.1:${API_PORT + 1}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/');
databaseUrl.pathname = `/outdo_e2e_${API_PORT}`;

/** The settings of the server under test, which operator commands need too. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  PORT: String(API_PORT),
  PUBLIC_URL: API_URL,
};

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'], {
      encoding: 'utf8',
    }).trim()
  );
}

/** Runs the built preview against the dev server, on a database that is recreated for each run. */
export function createBaseConfig({ hasDemoData }: { hasDemoData: boolean }): PlaywrightTestConfig {
  return {
    timeout: 120_000,
    expect: { timeout: 15_000 },
    // Tests share the server's clock, which some of them shift.
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
    use: {
      baseURL: APP_URL,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/Lisbon',
      reducedMotion: 'reduce',
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
      },
    },
    webServer: [
      {
        command: `npm run --silent dev -- --reset ${hasDemoData ? '' : '--no-demo-data'}`,
        cwd: path.join(ROOT_DIRECTORY, 'server'),
        url: `${API_URL}/health`,
        env: SERVER_ENVIRONMENT,
        stdout: 'pipe',
        timeout: 600_000,
      },
      {
        command: `npx serve --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${API_PORT + 1} dev/dist`,
        cwd: ROOT_DIRECTORY,
        url: APP_URL,
        env: { NO_UPDATE_CHECK: '1' },
      },
    ],
  };
}
