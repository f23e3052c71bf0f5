import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createDevDependencies, type DevDependencies } from '../dev/dev-dependencies';
import { runDueJobs } from '../dev/run-due-jobs';
import { createScratchDatabase, dropDatabase } from '../dev/scratch-database';
import { App } from '../src/app';
import { addMilliseconds } from '../src/common/clock';
import type { Route } from '../src/common/route';
import type { Config } from '../src/config/config';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

export const TEST_START_DATE = new Date('2027-01-15T12:00:00Z');

/** A user, who gets a valid token whatever the clock says; a literal token; or null for none. */
export type Caller = { id: string } | { accessToken: string } | null;

/** A response DTO as JSON: its dates are strings. */
export type Json<Value> = Value extends Date
  ? string
  : Value extends object
    ? { [Key in keyof Value]: Json<Value[Key]> }
    : Value;

export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

/** The real app on a loopback port, with its own database, a fixed clock and an outbox. */
export class TestServer {
  app!: App;
  dependencies!: DevDependencies;
  url = '';
  private readonly accessTokens = new Map<string, Promise<string>>();

  async start(settings: Partial<Config>): Promise<void> {
    this.dependencies = createDevDependencies({ PORT: 0, LOG_LEVEL: 'error', ...settings });
    this.setDate(TEST_START_DATE);
    this.app = new App(this.dependencies);
    await this.app.connect();
    this.url = `http://127.0.0.1:${await this.app.listen()}`;
  }

  /** Starts another instance on the same database. The caller closes its `app`. */
  async startSecondInstance(): Promise<TestServer> {
    const instance = new TestServer();
    await instance.start(this.dependencies.config);
    instance.setDate(this.getDate());
    return instance;
  }

  getDate(): Date {
    return this.dependencies.clock.getCurrentDate();
  }

  setDate(date: Date | string): void {
    this.dependencies.clock.setFixedDate(new Date(date));
    this.accessTokens.clear();
  }

  /** Moves the clock forward and runs the jobs that become due. */
  async advanceClock(durationMs: number): Promise<void> {
    this.setDate(addMilliseconds(this.getDate(), durationMs));
    await this.runDueJobs();
  }

  runDueJobs(): Promise<void> {
    return runDueJobs(this.app.context);
  }

  getAccessToken(caller: NonNullable<Caller>): Promise<string> {
    if ('accessToken' in caller) return Promise.resolve(caller.accessToken);
    const token =
      this.accessTokens.get(caller.id) ??
      this.app.modules.auth.sessions.startSession(caller.id).then((result) => result.accessToken);
    this.accessTokens.set(caller.id, token);
    return token;
  }

  async sendRequest<Body = ErrorBody>(
    caller: Caller,
    method: Route['method'],
    path: string,
    body?: object,
  ): Promise<{ status: number; body: Json<Body>; text: string }> {
    const headers = caller ? { authorization: `Bearer ${await this.getAccessToken(caller)}` } : {};
    const response = await supertest(this.url)[method](path).set(headers).send(body);
    return { status: response.status, body: response.body as Json<Body>, text: response.text };
  }

  /** Returns the body of a request that must succeed. */
  async fetchBody<Body>(
    caller: Caller,
    method: Route['method'],
    path: string,
    body?: object,
  ): Promise<Json<Body>> {
    const response = await this.sendRequest<Body>(caller, method, path, body);
    if (response.status >= 300)
      throw new Error(`${method} ${path} answered ${response.status}: ${response.text}`);
    return response.body;
  }
}

/** Runs one server for the test file. The clock returns to `TEST_START_DATE` before each test. */
export function useTestServer(settings: Partial<Config> = {}): TestServer {
  const server = new TestServer();
  beforeAll(async () => {
    await server.start({
      DATABASE_URL: await createScratchDatabase('test', inject('templateDatabaseUrl')),
      MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'outdo-media-')),
      ...settings,
    });
  });
  beforeEach(() => server.setDate(TEST_START_DATE));
  afterAll(async () => {
    await server.app.close();
    await dropDatabase(server.dependencies.config.DATABASE_URL);
    await rm(server.dependencies.config.MEDIA_DIRECTORY, { recursive: true });
  });
  return server;
}
