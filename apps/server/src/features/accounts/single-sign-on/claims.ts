// Each provider has its own way to say that someone belongs to the company, and that an address is theirs.
import { emailField } from "@hr/rules/input/fields";
import { Refusal } from "@hr/rules/refusals/refusal";
import { isInDomains, type Identity } from "./identity-provider.ts";

type Claims = { iss: string; sub: string } & Record<string, unknown>;

interface ClaimRules {
  isOfCompany: (claims: Claims, domains: string[]) => boolean;
  isEmailVerified: (claims: Claims) => boolean;
}

/** Some providers write a boolean claim as text. */
function isTrue(claim: unknown): boolean {
  return claim === true || claim === "true" || claim === "1";
}

const RULES = {
  // The issuer names the tenant, but its guests get tokens too. Their `idp` names where they come from.
  entra: {
    isOfCompany: ({ idp, tid }) =>
      idp === undefined || (typeof idp === "string" && typeof tid === "string" && idp.includes(`/${tid}/`)),
    isEmailVerified: (claims) => isTrue(claims.xms_edov),
  },
  // One issuer serves everyone, and a private account can have a company's address. Only `hd` names the Workspace.
  google: {
    isOfCompany: ({ hd }, domains) => typeof hd === "string" && domains.includes(hd),
    isEmailVerified: (claims) => isTrue(claims.email_verified),
  },
  standard: {
    isOfCompany: () => true,
    isEmailVerified: (claims) => isTrue(claims.email_verified),
  },
} satisfies Record<string, ClaimRules>;

export function kindOfIssuer(issuer: string): keyof typeof RULES {
  const host = URL.parse(issuer)?.hostname;
  if (host === "login.microsoftonline.com") return "entra";
  return host === "accounts.google.com" ? "google" : "standard";
}

export function identityOf(claims: Claims, domains: string[]): Identity {
  const rules: ClaimRules = RULES[kindOfIssuer(claims.iss)];
  if (!rules.isOfCompany(claims, domains)) throw new Refusal("NOT_A_COMPANY_ACCOUNT");

  const email = emailField.safeParse(claims.email).data;
  const isTrusted = email !== undefined && rules.isEmailVerified(claims) && isInDomains(email, domains);
  return { issuer: claims.iss, subject: claims.sub, email: isTrusted ? email : null };
}
