/** The operator registers this address with the provider, for the web and for phones. */
export const CALLBACK_PATH = "/sso/callback";

/** What ties the provider's answer to the device that asked for it. */
export interface SignInChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface Identity {
  issuer: string;
  subject: string;
  /** Null unless the provider has verified it, and it is in one of the company's domains. */
  email: string | null;
}

export interface IdentityProvider {
  /** As the sign-in screen names it. */
  name: string;
  /** The company's e-mail domains, in lower case. */
  domains: string[];
  signInUrl: (checks: SignInChecks) => Promise<string>;
  /** The answer is the query of the address to which the provider sent the browser back. */
  identify: (answer: string, checks: SignInChecks) => Promise<Identity>;
}

export function isInDomains(email: string, domains: string[]): boolean {
  return domains.some((domain) => email.endsWith(`@${domain}`));
}
