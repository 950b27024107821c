import type { FastifyBaseLogger } from "fastify";
import type { Piscina } from "piscina";
import type { SessionTokens } from "./context/session-token.ts";
import type { Database } from "./database/database.ts";
import type { Effects } from "./effects.ts";
import type { IdentityProvider } from "./features/accounts/single-sign-on/identity-provider.ts";
import type { RateFeed } from "./features/expenses/rates/rate-feed.ts";
import type { PushService } from "./features/notifications/push/push-service.ts";
import type { ReceiptReader } from "./features/receipts/reader/receipt-reader.ts";
import type { Trackers } from "./features/timesheets/connectors/trackers.ts";
import type { FileStore } from "./files/file-store.ts";
import type { ReadLimit } from "./graphql/read-limit.ts";
import type { LiveUpdates } from "./live/live-updates.ts";
import type { Mailer } from "./mail/mailer.ts";

/** Everything that the server takes from outside. Each entry point hands in its own. */
export interface Services {
  database: Database;
  clock: () => Date;
  mailer: Mailer;
  push: PushService;
  files: FileStore;
  rateFeed: RateFeed;
  receiptReader: ReceiptReader;
  trackers: Trackers;
  /** For single sign-on, if the operator has set it up. */
  identityProvider?: IdentityProvider;
  log: FastifyBaseLogger;
  /** Signs sessions, codes and file links. */
  secret: string;
  /** Where people open the web app, for links in e-mails. */
  publicUrl: string;
  openSignUp: boolean;
  /** Who may create the first organisation while sign-up is closed. In lower case, like an account's address. */
  founderEmail?: string;
  /** The addresses and ranges whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
}

/** The services, and what a running server makes from them. */
export interface Runtime extends Services {
  effects: Effects;
  live: LiveUpdates;
  readLimit: ReadLimit;
  threads: Piscina;
  tokens: SessionTokens;
}
