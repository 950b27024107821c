import type { Mail, Mailer } from "../src/mail/mailer.ts";

export interface MemoryMailer extends Mailer {
  /** Oldest first. */
  sent: Mail[];
  /** While true, sending fails as it does when the mail server is down. */
  down: boolean;
}

export function memoryMailer(onSend?: (mail: Mail) => void): MemoryMailer {
  return {
    sent: [],
    down: false,
    async send(mail) {
      if (this.down) throw new Error("The mail server is down.");
      this.sent.push(mail);
      onSend?.(mail);
    },
  };
}
