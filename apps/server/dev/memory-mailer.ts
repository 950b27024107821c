import { MailRefused, type Mail, type Mailer } from "../src/mail/mailer.ts";

export interface MemoryMailer extends Mailer {
  /** Oldest first. */
  sent: Mail[];
  /** While true, sending fails as it does when the mail server is down. */
  down: boolean;
}

/** It refuses any address that ends in `.invalid`, as a mail server refuses an unknown one. */
export function memoryMailer(onSend?: (mail: Mail) => void): MemoryMailer {
  return {
    sent: [],
    down: false,
    async send(mail) {
      if (this.down) throw new Error("The mail server is down.");
      if (mail.to.endsWith(".invalid")) throw new MailRefused({ isPermanent: true, isAboutAddress: true });
      this.sent.push(mail);
      onSend?.(mail);
    },
  };
}
