import { emailField } from "@hr/rules/input/fields";
import { z } from "zod";
import { kindOfIssuer } from "./features/accounts/single-sign-on/claims.ts";
import { fileSettings } from "./files/settings.ts";
import { mailSettings } from "./mail/settings.ts";
import { StartupError } from "./startup-error.ts";

const MAKE_A_SECRET = "make one with `openssl rand -base64 32`";
const PLACEHOLDER = /secret|password|change.?me|example|123456789|abcdefgh/i;
const REPEATS_ITSELF = /^(.{1,16})\1+.{0,15}$/;

function looksRandom(secret: string): boolean {
  return secret.length >= 32 && new Set(secret).size >= 8 && !PLACEHOLDER.test(secret) && !REPEATS_ITSELF.test(secret);
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith("/0"));

const ENTRA_TENANT = /^\/[\da-f-]{36}\/v2\.0$/i;
const ENTRA_PERSONAL_ACCOUNTS = "9188040d-6c67-4c5b-b112-36a304b66dad";

/** Entra's shared issuers, such as `common`, sign in the people of every tenant. */
function namesOneTenant(issuer: string): boolean {
  if (kindOfIssuer(issuer) !== "entra") return true;
  return ENTRA_TENANT.test(new URL(issuer).pathname) && !issuer.toLowerCase().includes(ENTRA_PERSONAL_ACCOUNTS);
}

export const settings = z.object({
  ROLE: z.enum(["all", "web", "worker"], "must be all, web or worker").default("all"),
  DATABASE_URL: z.string("must be PostgreSQL's address").min(1, "must be PostgreSQL's address"),
  DATABASE_CONNECTIONS: z.coerce.number("must be a whole number from 2 to 100").int().min(2).max(100).default(10),
  SECRET: z
    .string(`must be set: ${MAKE_A_SECRET}`)
    .refine(looksRandom, `must be at least 32 random characters: ${MAKE_A_SECRET}`),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be the web app's address" })
    .transform((url) => new URL(url).origin),
  ...mailSettings.shape,
  ...fileSettings.shape,
  RATE_FEED_URL: z
    .url({ protocol: /^https?$/, error: "must be the address of the central bank's XML file" })
    .default("https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist-90d.xml"),
  SEND_PUSH: z.stringbool("must be true or false").default(true),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(4000),
  HOST: z.string().default("0.0.0.0"),
  METRICS_PORT: z.coerce.number("must be a port number").int().min(1).max(65_535).optional(),
  METRICS_HOST: z.string().min(1, "must be an address of this machine").default("127.0.0.1"),
  TRUSTED_PROXIES: z
    .string()
    .default("")
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (list) => list.every((address) => proxyAddress.safeParse(address).success),
      "must be like 127.0.0.1,10.0.0.0/8",
    ),
  TRACKERS_ON_PRIVATE_NETWORKS: z.stringbool("must be true or false").default(false),
  OIDC_ISSUER: z
    .url({ protocol: /^https$/, error: "must be the provider's issuer, starting with https://" })
    .refine((issuer) => !issuer.includes("/.well-known/"), "must end before /.well-known/")
    .refine(namesOneTenant, "must name your tenant, as in https://login.microsoftonline.com/<tenant ID>/v2.0")
    .optional(),
  OIDC_CLIENT_ID: z.string().trim().default(""),
  OIDC_CLIENT_SECRET: z.string().trim().default(""),
  OIDC_NAME: z.string().trim().max(40, "must have at most 40 characters").default(""),
  OIDC_DOMAINS: z
    .string()
    .toLowerCase()
    .default("")
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((list) => list.every((domain) => z.regexes.domain.test(domain)), "must be like example.com,example.it"),
  FOUNDER_EMAIL: z
    .string()
    .trim()
    .toLowerCase()
    .refine((email) => email === "" || emailField.safeParse(email).success, "must be one e-mail address")
    .optional(),
  OPEN_SIGN_UP: z.stringbool("must be true or false").default(false),
});

const OIDC_SETTINGS = ["OIDC_ISSUER", "OIDC_CLIENT_ID", "OIDC_CLIENT_SECRET", "OIDC_NAME", "OIDC_DOMAINS"] as const;

function checkOidcIsComplete(values: z.output<typeof settings>, context: z.RefinementCtx): void {
  const missing = OIDC_SETTINGS.filter((name) => !values[name]?.length);
  if (missing.length === OIDC_SETTINGS.length) return;
  for (const name of missing)
    context.addIssue({ code: "custom", path: [name], message: "must be set for single sign-on" });
}

export function readSettings(environment: NodeJS.ProcessEnv): z.output<typeof settings> {
  return parseSettings(settings.superRefine(checkOidcIsComplete), environment);
}

/** For a command that needs only some of the settings. */
export function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.ProcessEnv): Settings {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`);
  throw new StartupError([...faults, "The file .env.example lists every setting."].join("\n"));
}
