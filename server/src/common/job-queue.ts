import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Transaction } from './database';

const QUEUE_NAME = 'outdo';
const BATCH_SIZE = 10;
// pg-boss discards a due job after this time, so it exceeds any outage.
const RETENTION_MINUTES = 10 * 365 * 24 * 60;

export interface JobData {
  type: string;
  payload: unknown;
}

export interface Job<Payload> {
  /** Stores the job in the transaction, so that it exists exactly when the change does. */
  enqueue(transaction: Transaction, payload: Payload, runAt?: Date): Promise<void>;
}

/** Background work on pg-boss. A job runs at least once, so every handler must be idempotent. */
export class JobQueue {
  private readonly boss: PgBoss;
  private readonly handlers = new Map<string, (payload: never) => Promise<unknown>>();
  private workerId: string | undefined;

  constructor(
    databaseUrl: string,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {
    this.boss = new PgBoss({
      connectionString: databaseUrl,
      max: 2,
      schedule: false,
      maintenanceIntervalSeconds: 30,
    });
    this.boss.on('error', (error) => logger.error({ err: error }, 'job queue failed'));
  }

  /** @param handler Receives the payload after a JSON round trip. */
  defineJob<Payload>(type: string, handler: (payload: Payload) => Promise<unknown>): Job<Payload> {
    this.handlers.set(type, handler);
    return {
      enqueue: async (transaction, payload, runAt) => {
        await this.boss.send(QUEUE_NAME, { type, payload } satisfies JobData, {
          startAfter: runAt ?? this.clock.getCurrentDate(),
          db: { executeSql: (text, values) => transaction.runQuery({ text, values }) },
        });
        if (!runAt) transaction.runAfterCommit(() => this.notifyWorker());
      },
    };
  }

  async connect(): Promise<void> {
    await this.boss.start();
    await this.boss.createQueue(QUEUE_NAME, {
      name: QUEUE_NAME,
      retryLimit: 12,
      retryDelay: 2,
      retryBackoff: true,
      expireInSeconds: 300,
      retentionMinutes: RETENTION_MINUTES,
    });
  }

  async startWorker(): Promise<void> {
    const options = { batchSize: BATCH_SIZE, pollingIntervalSeconds: 1 };
    this.workerId = await this.boss.work<JobData>(QUEUE_NAME, options, async (jobs) => {
      for (const job of jobs) {
        try {
          await this.runJob(job.data);
        } catch (error) {
          this.logger.error({ err: error, jobType: job.data.type }, 'job failed');
          await this.boss.fail(QUEUE_NAME, job.id);
        }
      }
      if (jobs.length === BATCH_SIZE) this.notifyWorker();
    });
  }

  async runJob({ type, payload }: JobData): Promise<void> {
    const handler = this.handlers.get(type);
    if (!handler) throw new Error(`job type ${type} has no handler`);
    await handler(payload as never);
  }

  async stop(): Promise<void> {
    await this.boss.stop({ graceful: this.workerId !== undefined });
  }

  private notifyWorker(): void {
    if (this.workerId) this.boss.notifyWorker(this.workerId);
  }
}
