import type { Mailer, MailMessage } from '../src/adapters/mailer.js';

export interface FakeMailer extends Mailer {
  getMessagesTo(email: string): MailMessage[];
}

export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    async sendMail(message) {
      messages.push(message);
      onMessage?.(message);
    },
    getMessagesTo: (email) => messages.filter((message) => message.to === email),
  };
}
