import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import type pg from 'pg';
import type { Context, Dependencies } from './common/context';
import { Database } from './common/database';
import { createErrorHandler } from './common/error-handler';
import { NotFoundError } from './common/errors';
import { createHealthRoutes } from './common/health.controller';
import { JobQueue } from './common/job-queue';
import { createRequestLogger } from './common/logger';
import { MediaUrls } from './common/media-urls';
import { RateLimiter } from './common/rate-limiter';
import { Realtime } from './common/realtime';
import type { Route } from './common/route';
import { createRouter } from './common/router';
import { Signer } from './common/signer';
import { createSocketPool } from './common/socket-pool';
import { createDataSource } from './data-source';
import { createModules, type Modules } from './modules';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** The wired server. Constructing it opens no connection. */
export class App {
  readonly context: Context;
  readonly modules: Modules;
  readonly routes: Route[];
  private socketPool: pg.Pool | undefined;

  constructor(dependencies: Dependencies) {
    const { config, clock, logger } = dependencies;
    const database = new Database(createDataSource(config.DATABASE_URL));
    const signer = new Signer(config.JWT_SECRET);
    this.context = {
      ...dependencies,
      database,
      signer,
      jobs: new JobQueue(config.DATABASE_URL, clock, logger),
      realtime: new Realtime(logger),
      rateLimiter: new RateLimiter(database, config.RATE_LIMIT_MULTIPLIER),
      mediaUrls: new MediaUrls(config.PUBLIC_URL, signer, clock),
    };
    this.modules = createModules(this.context);
    this.routes = [
      ...createHealthRoutes(database),
      ...Object.values(this.modules).flatMap((feature): Route[] => feature.routes),
    ];
  }

  /** Connects to PostgreSQL. The services can be called after this. */
  async connect(): Promise<void> {
    await this.context.database.dataSource.initialize();
    await this.context.jobs.connect();
  }

  /** Serves HTTP and sockets, and returns the port. */
  async listen(): Promise<number> {
    const { config, logger, realtime, rateLimiter } = this.context;
    const authenticate = (accessToken: string) => this.modules.auth.sessions.authenticate(accessToken);

    const handler = express()
      .set('trust proxy', config.TRUSTED_PROXY_COUNT)
      .set('etag', false)
      .use(createRequestLogger(logger), helmet())
      // Requests are authorised by bearer token, never by cookie, so any origin may send them.
      .use(cors({ maxAge: 7200 }))
      .use(createRouter(this.routes, authenticate, rateLimiter))
      .use((request, _response, next) =>
        next(new NotFoundError('route', `${request.method} ${request.path}`)),
      )
      .use(createErrorHandler(logger));

    // A large video on a slow connection outlasts Node's default request timeout of 5 minutes.
    const httpServer = createServer({ requestTimeout: 30 * 60_000, keepAliveTimeout: 65_000 }, handler);
    this.socketPool = createSocketPool(config.DATABASE_URL, logger);
    realtime.attach(httpServer, this.socketPool, authenticate);

    await once(httpServer.listen(config.PORT, config.HOST), 'listening');
    return (httpServer.address() as AddressInfo).port;
  }

  /** Finishes the running requests and jobs, then closes every connection. */
  async close(): Promise<void> {
    if (this.socketPool) await this.context.realtime.close();
    await this.context.jobs.stop();
    await this.socketPool?.end();
    await this.context.database.dataSource.destroy();
  }
}

/** Serves requests and jobs until SIGTERM or SIGINT. */
export async function serveUntilSignal(app: App): Promise<void> {
  const port = await app.listen();
  await app.context.jobs.startWorkers();
  app.context.logger.info({ port }, 'server is listening');
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  // A stalled upload, or the Socket.IO adapter if it is closed while it connects, would keep the process alive.
  setTimeout(() => {
    app.context.logger.error(`shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
}
