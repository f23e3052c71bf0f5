import type { SmsSender } from '../common/senders';

const TIMEOUT_MS = 8000;

export function createWebhookSmsSender(webhookUrl: string): SmsSender {
  return {
    async sendSms(sms) {
      const response = await fetch(webhookUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(sms),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`SMS_WEBHOOK_URL answered with status ${response.status}`);
    },
  };
}
