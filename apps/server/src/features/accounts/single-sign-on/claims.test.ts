import { expect, test } from "vitest";
import { identityOf } from "./claims.ts";

const DOMAINS = ["acme.example"];
const TENANT = "11111111-2222-3333-4444-555555555555";
const PERSON = { sub: "42", email: "Emma@Acme.example" };
const ENTRA = { ...PERSON, iss: `https://login.microsoftonline.com/${TENANT}/v2.0`, tid: TENANT };
const GOOGLE = { ...PERSON, iss: "https://accounts.google.com", email_verified: true };
const STANDARD = { ...PERSON, iss: "https://id.acme.example" };

test.for([
  ["Entra has verified its domain", { ...ENTRA, xms_edov: true }],
  [
    "Entra names the tenant itself as its source",
    { ...ENTRA, xms_edov: true, idp: `https://sts.windows.net/${TENANT}/` },
  ],
  ["it is in the company's Google Workspace", { ...GOOGLE, hd: "acme.example" }],
  ["another provider has verified it", { ...STANDARD, email_verified: true }],
])("an address counts if %s", ([, claims]) => {
  expect(identityOf(claims, DOMAINS)).toEqual({ issuer: claims.iss, subject: "42", email: "emma@acme.example" });
});

test.for([
  ["Entra says nothing of its domain", ENTRA],
  ["Entra has not verified its domain", { ...ENTRA, xms_edov: false }],
  ["it is only a user name at Entra", { ...ENTRA, xms_edov: true, email: undefined, preferred_username: PERSON.email }],
  ["Google has not verified it", { ...GOOGLE, hd: "acme.example", email_verified: false }],
  ["another provider says nothing of it", STANDARD],
  ["another provider writes false as text", { ...STANDARD, email_verified: "false" }],
  ["its domain only ends like the company's", { ...STANDARD, email_verified: true, email: "emma@not-acme.example" }],
])("an address does not count if %s", ([, claims]) => {
  expect(identityOf(claims, DOMAINS).email).toBeNull();
});

test.for([
  [
    "a guest from another Entra tenant",
    { ...ENTRA, xms_edov: true, idp: "https://sts.windows.net/99999999-2222-3333-4444-555555555555/" },
  ],
  ["a guest with a personal Microsoft account", { ...ENTRA, xms_edov: true, idp: "live.com" }],
  ["a private Google account with a company address", GOOGLE],
  ["an account of another Google Workspace", { ...GOOGLE, hd: "other.example" }],
])("%s is refused", ([, claims]) => {
  expect(() => identityOf(claims, DOMAINS)).toThrow("NOT_A_COMPANY_ACCOUNT");
});
