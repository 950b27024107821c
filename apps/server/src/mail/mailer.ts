import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

// Someone waiting for a sign-in code hears of a failure before the app's ten seconds are up.
const TIMEOUTS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 30_000 };

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...TIMEOUTS });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
