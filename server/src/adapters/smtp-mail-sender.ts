import nodemailer from 'nodemailer';
import type { MailSender } from '../common/senders';
import type { Config } from '../config/config';

export function createSmtpMailSender(config: Config): MailSender {
  const transport = nodemailer.createTransport(config.SMTP_URL);
  const from = config.MAIL_FROM ?? `Outdo <no-reply@${new URL(config.PUBLIC_URL).hostname}>`;
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
