import { z } from "zod";
import { StartupError } from "./startup-error.ts";

const settings = z.object({
  DATABASE_URL: z.string("must be PostgreSQL's address").min(1, "must be PostgreSQL's address"),
  SECRET: z.string("must be set; make one with `openssl rand -base64 32`").min(32, "must have at least 32 characters"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be the web app's address" })
    .transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be like smtps://user:password@host:465" }),
  MAIL_FROM: z
    .string("must be the address that e-mails come from")
    .min(3, "must be the address that e-mails come from"),
  FILES_FOLDER: z
    .string("must be the folder for receipts and documents")
    .min(1, "must be the folder for receipts and documents"),
  RATE_FEED_URL: z
    .url({ protocol: /^https?$/, error: "must be the address of the central bank's XML file" })
    .default("https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist-90d.xml"),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(4000),
  HOST: z.string().default("0.0.0.0"),
  TRACKERS_ON_PRIVATE_NETWORKS: z.stringbool("must be true or false").default(false),
  OPEN_SIGN_UP: z.stringbool("must be true or false").default(false),
});

export function readSettings(environment: NodeJS.ProcessEnv): z.output<typeof settings> {
  const result = settings.safeParse(environment);
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`);
  throw new StartupError([...faults, "The file .env.example lists every setting."].join("\n"));
}
