import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Transaction } from './database';

/** Mail has its own worker, so that a slow SMTP server delays no other job. */
const QUEUE_NAMES = ['default', 'mail'] as const;
type QueueName = (typeof QUEUE_NAMES)[number];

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
  private readonly workerIds = new Map<QueueName, string>();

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
  defineJob<Payload>(
    type: string,
    handler: (payload: Payload) => Promise<unknown>,
    queueName: QueueName = 'default',
  ): Job<Payload> {
    this.handlers.set(type, handler);
    return {
      enqueue: async (transaction, payload, runAt) => {
        await this.boss.send(queueName, { type, payload } satisfies JobData, {
          startAfter: runAt ?? this.clock.getCurrentDate(),
          db: { executeSql: (text, values) => transaction.runQuery({ text, values }) },
        });
        if (!runAt) transaction.runAfterCommit(() => this.notifyWorker(queueName));
      },
    };
  }

  async connect(): Promise<void> {
    await this.boss.start();
    for (const queueName of QUEUE_NAMES) {
      await this.boss.createQueue(queueName, {
        name: queueName,
        retryLimit: 12,
        retryDelay: 2,
        retryBackoff: true,
        expireInSeconds: 300,
        retentionMinutes: RETENTION_MINUTES,
      });
    }
  }

  async startWorkers(): Promise<void> {
    for (const queueName of QUEUE_NAMES) this.workerIds.set(queueName, await this.startWorker(queueName));
  }

  async runJob({ type, payload }: JobData): Promise<void> {
    const handler = this.handlers.get(type);
    if (!handler) throw new Error(`job type ${type} has no handler`);
    await handler(payload as never);
  }

  async stop(): Promise<void> {
    await this.boss.stop({ graceful: this.workerIds.size > 0 });
  }

  private startWorker(queueName: QueueName): Promise<string> {
    const options = { batchSize: BATCH_SIZE, pollingIntervalSeconds: 1 };
    return this.boss.work<JobData>(queueName, options, async (jobs) => {
      for (const job of jobs) {
        try {
          await this.runJob(job.data);
        } catch (error) {
          this.logger.error({ err: error, jobType: job.data.type }, 'job failed');
          await this.boss.fail(queueName, job.id);
        }
      }
      if (jobs.length === BATCH_SIZE) this.notifyWorker(queueName);
    });
  }

  private notifyWorker(queueName: QueueName): void {
    const workerId = this.workerIds.get(queueName);
    if (workerId) this.boss.notifyWorker(workerId);
  }
}
