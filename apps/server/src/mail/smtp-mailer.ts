import { createTransport } from "nodemailer";
import { z } from "zod";
import { isLoopback } from "../loopback.ts";
import { sentMail } from "../metrics/counters.ts";
import { MailRefused, type Mailer } from "./mailer.ts";
import { tokenProvider, type OAuthClient } from "./oauth.ts";

// Someone waiting for a sign-in code hears of a failure before the app's ten seconds are up.
const TIMEOUTS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 30_000 };

/** Under a minute, after which the pacing takes a connection for closed. */
const LONGEST_SEND_MS = 50_000;

const replyToMail = z.object({ command: z.enum(["RCPT TO", "DATA"]), responseCode: z.number(), response: z.string() });

/** These read like the refusal of one mail, but pass when the operator fixes our account or its quota is renewed. */
const ABOUT_OUR_ACCOUNT = [
  // The service is closing, or wants a sign-in.
  /^(421|530)/,
  // The sender's address, the mail system itself, and security or policy (RFC 3463).
  /^\d{3}[ -][45]\.(1\.[78]|3\.[0-25]|7\.\d+)\b/,
  // At Microsoft, our mailbox is full, has used up its day's quota, or may not send under this address.
  /STOREDRV\.Submission\.Exception/,
  // At Google, the day's quota is used up.
  /^550[ -]5\.4\.5\b/,
];

function refusalIn(error: unknown): MailRefused | null {
  const reply = replyToMail.safeParse(error).data;
  if (!reply || ABOUT_OUR_ACCOUNT.some((pattern) => pattern.test(reply.response))) return null;
  return new MailRefused({
    isPermanent: reply.responseCode >= 500,
    isAboutAddress: reply.command === "RCPT TO",
    cause: error,
  });
}

function withOAuth(url: string, client: OAuthClient) {
  const server = new URL(url);
  const user = decodeURIComponent(server.username);
  server.username = "";
  return {
    url: server.href,
    // A token opens the whole mailbox, so it never crosses a network in the clear.
    requireTLS: !isLoopback(url),
    auth: { type: "OAuth2" as const, user, provisionCallback: tokenProvider(client) },
  };
}

export function smtpMailer(url: string, from: string, oauth?: OAuthClient): Mailer {
  const transport = createTransport({ ...TIMEOUTS, ...(oauth ? withOAuth(url, oauth) : { url }) });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ from, ...mail, signal: AbortSignal.timeout(LONGEST_SEND_MS) });
      } catch (error) {
        throw refusalIn(error) ?? error;
      }
      sentMail.inc();
    },
  };
}
