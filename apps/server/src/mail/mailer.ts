export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Someone is waiting for an urgent mail, such as a sign-in code. */
export type Urgency = "urgent" | "queued";

export interface Mailer {
  /** Resolves once the mail server has taken the mail. By default a mail is urgent. */
  send: (mail: Mail, urgency?: Urgency) => Promise<void>;
  /** Whether `send` waits for a turn, and throws `MailerBusy` if none comes. */
  isPaced?: boolean;
}

/** The mail was not tried, because the provider's limits are used up for now. */
export class MailerBusy extends Error {}

/** The mail server refused this one mail. Any other error is a fault of the connection, the account or the server. */
export class MailRefused extends Error {
  readonly isPermanent: boolean;
  readonly isAboutAddress: boolean;

  constructor({ cause, ...refusal }: { isPermanent: boolean; isAboutAddress: boolean; cause?: unknown }) {
    super("The mail server refused a mail.", { cause });
    this.isPermanent = refusal.isPermanent;
    this.isAboutAddress = refusal.isAboutAddress;
  }
}
