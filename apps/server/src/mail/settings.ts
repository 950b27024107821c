import { z } from "zod";
import { isLoopback } from "../loopback.ts";
import { StartupError } from "../startup-error.ts";
import type { OAuthClient } from "./oauth.ts";
import type { MailLimits } from "./paced-mailer.ts";

/** The strictest of the usual providers. */
const MICROSOFT_365: MailLimits = { perMinute: 30, connections: 3 };

const limit = z.coerce.number("must be a whole number from 1").int().min(1).optional();

export const mailSettings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be like smtps://user:password@host:465" }),
  MAIL_FROM: z
    .string("must be the address that e-mails come from")
    .min(3, "must be the address that e-mails come from"),
  SMTP_MESSAGES_PER_MINUTE: limit,
  SMTP_CONNECTIONS: limit,
  SMTP_OAUTH_TOKEN_URL: z
    .url({ protocol: /^https?$/, error: "must be the address of the provider's token endpoint" })
    .refine((url) => url.startsWith("https:") || isLoopback(url), "must start with https://")
    .optional(),
  SMTP_OAUTH_CLIENT_ID: z.string().optional(),
  SMTP_OAUTH_CLIENT_SECRET: z.string().optional(),
  SMTP_OAUTH_REFRESH_TOKEN: z.string().optional(),
  SMTP_OAUTH_SCOPE: z.string().default("https://outlook.office365.com/.default"),
});

type MailSettings = z.output<typeof mailSettings>;

/** A relay on this machine has a queue of its own, so it gets no limits unless one is set. */
export function mailLimitsOf(settings: MailSettings): MailLimits | null {
  const { SMTP_MESSAGES_PER_MINUTE: perMinute, SMTP_CONNECTIONS: connections } = settings;
  if (isLoopback(settings.SMTP_URL) && !perMinute && !connections) return null;
  return { perMinute: perMinute ?? MICROSOFT_365.perMinute, connections: connections ?? MICROSOFT_365.connections };
}

export function oauthClientOf(settings: MailSettings): OAuthClient | undefined {
  const {
    SMTP_OAUTH_TOKEN_URL: tokenUrl,
    SMTP_OAUTH_CLIENT_ID: clientId,
    SMTP_OAUTH_CLIENT_SECRET: clientSecret,
    SMTP_OAUTH_REFRESH_TOKEN: refreshToken,
  } = settings;
  if (!tokenUrl && !clientId && !clientSecret && !refreshToken) return undefined;
  if (!tokenUrl || !clientId || !clientSecret) {
    throw new StartupError("OAuth needs SMTP_OAUTH_TOKEN_URL, SMTP_OAUTH_CLIENT_ID and SMTP_OAUTH_CLIENT_SECRET.");
  }
  const { username, password } = new URL(settings.SMTP_URL);
  if (!username || password) {
    throw new StartupError("With OAuth, SMTP_URL names the mailbox and no password: smtp://hr%40example.com@host:587.");
  }
  return { tokenUrl, clientId, clientSecret, refreshToken, scope: settings.SMTP_OAUTH_SCOPE };
}
