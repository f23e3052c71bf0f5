import { createSmtpMailSender } from './adapters/smtp-mail-sender';
import { createWebhookSmsSender } from './adapters/webhook-sms-sender';
import { App } from './app';
import { systemClock } from './common/clock';
import { createLogger } from './common/logger';
import { readConfig } from './config/config';

/** Connects the app with the real adapters, for the server and the operator commands. */
export async function connectProductionApp(): Promise<App> {
  const config = readConfig();
  const app = new App({
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailSender: createSmtpMailSender(config),
    smsSender: config.SMS_WEBHOOK_URL ? createWebhookSmsSender(config.SMS_WEBHOOK_URL) : null,
  });
  await app.connect();
  return app;
}
