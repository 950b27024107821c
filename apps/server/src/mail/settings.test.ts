import { expect, test } from "vitest";
import { parseSettings } from "../settings.ts";
import { mailLimitsOf, mailSettings, oauthClientOf } from "./settings.ts";

const OAUTH = {
  SMTP_OAUTH_TOKEN_URL: "https://login.example.com/token",
  SMTP_OAUTH_CLIENT_ID: "app",
  SMTP_OAUTH_CLIENT_SECRET: "secret",
};

const read = (settings) =>
  parseSettings(mailSettings, { SMTP_URL: "smtp://hr@smtp.example.com", MAIL_FROM: "hr@example.com", ...settings });

test.for([
  [{}, { perMinute: 30, connections: 3 }],
  [{ SMTP_URL: "smtp://127.0.0.1.example.com" }, { perMinute: 30, connections: 3 }],
  [{ SMTP_URL: "smtp://127.0.0.1:25" }, null],
  [
    { SMTP_URL: "smtp://localhost", SMTP_MESSAGES_PER_MINUTE: "90" },
    { perMinute: 90, connections: 3 },
  ],
])("with the settings %j, the limits are %j", ([settings, limits]) => {
  expect(mailLimitsOf(read(settings))).toEqual(limits);
});

test.for([
  [{ SMTP_OAUTH_CLIENT_SECRET: "" }, "OAuth needs"],
  [{ SMTP_URL: "smtp://smtp.example.com" }, "names the mailbox and no password"],
  [{ SMTP_URL: "smtp://hr:password@smtp.example.com" }, "names the mailbox and no password"],
  [{ SMTP_OAUTH_TOKEN_URL: "http://login.example.com/token" }, "must start with https://"],
])("OAuth with %j stops the start", ([mistake, message]) => {
  expect(() => oauthClientOf(read({ ...OAUTH, ...mistake }))).toThrow(message);
});
