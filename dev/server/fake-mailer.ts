import type { Mail, Mailer } from '@semt/server/adapters/mailer';

/** Records mail instead of sending it. */
export class FakeMailer implements Mailer {
  private readonly mails: Mail[] = [];

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  async sendMail(mail: Mail): Promise<void> {
    this.mails.push(mail);
    this.onMail?.(mail);
  }

  /** Returns the mail to `address`, newest first. */
  listMails(address: string): Mail[] {
    return this.mails.filter((mail) => mail.to === address).reverse();
  }
}
