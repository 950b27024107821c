import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { readSettings, settings } from "./settings.ts";

const EXAMPLE = readFileSync(new URL("../../../.env.example", import.meta.url), "utf8");
const GOOD = { ...parseEnv(EXAMPLE), SECRET: "q3Vh0c1Zk8yLw5RrT7mXb2NfJ9sAeD4uGi6oPzYxKjM=" };

test(".env.example lists every setting", () => {
  const listed = EXAMPLE.match(/(?<=^(# )?)[A-Z\d_]+(?==)/gm);

  expect(listed.toSorted()).toEqual(Object.keys(settings.shape).toSorted());
});

test(".env.example lacks only a secret", () => {
  expect(readSettings(GOOD)).toMatchObject({ ROLE: "all", PORT: 4000, TRUSTED_PROXIES: [] });
});

test.for([
  undefined,
  "",
  "q3Vh0c1Zk8yLw5Rr",
  "x".repeat(40),
  "qwertyuiop".repeat(4),
  "please-change-me-before-going-live-1",
])("the secret %j is refused with the way to make one", (SECRET) => {
  expect(() => readSettings({ ...GOOD, SECRET })).toThrow(/^SECRET must .* `openssl rand -base64 32`/);
});

test("the founder's address is read in lower case, as accounts store it", () => {
  const { FOUNDER_EMAIL } = readSettings({ ...GOOD, FOUNDER_EMAIL: " Fay.Founder@Example.com " });

  expect(FOUNDER_EMAIL).toBe("fay.founder@example.com");
});

test.for(["fay", "fay@example.com,sam@example.com"])("the founder %j is refused", (FOUNDER_EMAIL) => {
  expect(() => readSettings({ ...GOOD, FOUNDER_EMAIL })).toThrow("FOUNDER_EMAIL must be one e-mail address.");
});

test("proxies are named by address or range", () => {
  const { TRUSTED_PROXIES } = readSettings({ ...GOOD, TRUSTED_PROXIES: "::1, 10.0.0.0/8" });

  expect(TRUSTED_PROXIES).toEqual(["::1", "10.0.0.0/8"]);
});

test.for(["true", "0.0.0.0/0"])("trusting everyone as a proxy is refused: %s", (TRUSTED_PROXIES) => {
  expect(() => readSettings({ ...GOOD, TRUSTED_PROXIES })).toThrow("TRUSTED_PROXIES must be like");
});

const OIDC = {
  OIDC_ISSUER: "https://login.microsoftonline.com/11111111-2222-3333-4444-555555555555/v2.0",
  OIDC_CLIENT_ID: "hr",
  OIDC_CLIENT_SECRET: "s3cret",
  OIDC_NAME: "Microsoft",
  OIDC_DOMAINS: "Example.com, example.it",
};

test("the domains of single sign-on are read in lower case", () => {
  expect(readSettings({ ...GOOD, ...OIDC }).OIDC_DOMAINS).toEqual(["example.com", "example.it"]);
});

test.for(Object.keys(OIDC))("single sign-on without %s is refused", (name) => {
  expect(() => readSettings({ ...GOOD, ...OIDC, [name]: undefined })).toThrow(
    `${name} must be set for single sign-on.`,
  );
});

test.for(["common", "organizations", "9188040d-6c67-4c5b-b112-36a304b66dad"])(
  "Entra's shared issuer %s is refused",
  (tenant) => {
    const OIDC_ISSUER = `https://login.microsoftonline.com/${tenant}/v2.0`;

    expect(() => readSettings({ ...GOOD, ...OIDC, OIDC_ISSUER })).toThrow("OIDC_ISSUER must name your tenant");
  },
);
