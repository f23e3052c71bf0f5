import { fileURLToPath } from 'node:url';
import type { Clock } from '../src/common/clock';
import type { Dependencies } from '../src/common/context';
import { createLogger } from '../src/common/logger';
import type { Mail, MailSender, Sms, SmsSender } from '../src/common/senders';
import { type Config, parseConfig } from '../src/config/config';
import { DEV_DATABASE_URL } from './scratch-database';

/** Follows the system clock with an offset, unless it is fixed at an instant. */
export class AdjustableClock implements Clock {
  offsetMs = 0;
  private fixedDate: Date | null = null;

  getCurrentDate(): Date {
    return this.fixedDate ?? new Date(Date.now() + this.offsetMs);
  }

  setFixedDate(date: Date | null): void {
    this.fixedDate = date;
  }
}

/** Keeps mail and SMS in memory instead of sending them. */
export class Outbox implements MailSender, SmsSender {
  readonly messages: (Sms & { subject?: string })[] = [];

  sendMail(mail: Mail): Promise<void> {
    return this.sendSms(mail);
  }

  sendSms(sms: Sms): Promise<void> {
    this.messages.push(sms);
    return Promise.resolve();
  }
}

export interface DevDependencies extends Dependencies {
  clock: AdjustableClock;
  outbox: Outbox;
}

export function createDevDependencies(settings: Partial<Config> = {}): DevDependencies {
  const config = parseConfig({
    DATABASE_URL: DEV_DATABASE_URL,
    JWT_SECRET: 'secret-for-development-and-tests-only',
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    MEDIA_DIRECTORY: fileURLToPath(new URL('../.media', import.meta.url)),
    SMTP_URL: 'smtp://localhost',
    RATE_LIMIT_MULTIPLIER: 100,
    LOG_LEVEL: 'warn',
    ...process.env,
    ...settings,
  });
  const outbox = new Outbox();
  return {
    config,
    clock: new AdjustableClock(),
    logger: createLogger(config.LOG_LEVEL),
    mailSender: outbox,
    smsSender: outbox,
    outbox,
  };
}
