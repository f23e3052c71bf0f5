import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from './database';
import { RateLimitError } from './errors';

export interface RateLimit {
  /** Limits with the same name share one counter. */
  name: string;
  requestCount: number;
  windowS: number;
}

/** Counts requests in PostgreSQL, so that all server instances share the limits. */
export class RateLimiter {
  private readonly limiters = new Map<string, RateLimiterPostgres>();

  constructor(
    private readonly database: Database,
    private readonly multiplier: number,
  ) {}

  /** @param subject The user id, address or account that the limit applies to. */
  async consumeRequest(limit: RateLimit, subject: string): Promise<void> {
    const limiter = this.getLimiter(limit);
    try {
      await limiter.consume(subject);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const message = `${limit.name} is limited to ${limiter.points} requests in ${limit.windowS} s`;
      throw new RateLimitError(message, Math.ceil(error.msBeforeNext / 1000));
    }
  }

  private getLimiter(limit: RateLimit): RateLimiterPostgres {
    const limiter =
      this.limiters.get(limit.name) ??
      new RateLimiterPostgres({
        storeClient: this.database.dataSource,
        storeType: 'typeorm',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: true,
        keyPrefix: limit.name,
        points: Math.ceil(limit.requestCount * this.multiplier),
        duration: limit.windowS,
      });
    this.limiters.set(limit.name, limiter);
    return limiter;
  }
}
