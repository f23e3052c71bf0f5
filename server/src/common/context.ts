import type { Logger } from 'pino';
import type { Config } from '../config/config';
import type { Clock } from './clock';
import type { Database } from './database';
import type { JobQueue } from './job-queue';
import type { MediaUrls } from './media-urls';
import type { RateLimiter } from './rate-limiter';
import type { Realtime } from './realtime';
import type { MailSender, SmsSender } from './senders';
import type { Signer } from './signer';

/** The boundaries that an entry point passes in. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  mailSender: MailSender;
  /** Null disables phone sign-in. */
  smsSender: SmsSender | null;
}

/** The infrastructure that every feature receives. */
export interface Context extends Dependencies {
  database: Database;
  jobs: JobQueue;
  realtime: Realtime;
  rateLimiter: RateLimiter;
  signer: Signer;
  mediaUrls: MediaUrls;
}
