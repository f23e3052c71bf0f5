export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so that users' text is never interpreted as markup. */
  text: string;
}

export interface MailSender {
  sendMail(mail: Mail): Promise<void>;
}

export interface Sms {
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}
