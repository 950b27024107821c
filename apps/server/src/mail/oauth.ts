import type { XOAuth2Options } from "nodemailer";
import { z } from "zod";

const TIMEOUT_MS = 4000;

/** A token must outlast the sign-in that it is used for. */
const MARGIN_SECONDS = 60;

export interface OAuthClient {
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
  /** Google's way: the mailbox's owner has agreed once. Without it the client asks in its own name, as Microsoft wants. */
  refreshToken?: string;
  scope: string;
}

const granted = z.object({ access_token: z.string(), expires_in: z.coerce.number().default(0) });
const denied = z.object({ error: z.string().regex(/^\w{1,50}$/) });

class TokenDenied extends Error {
  /** Such as `invalid_client`. The log shows it. */
  readonly oauthError: string;

  constructor(oauthError: string) {
    super(`The token endpoint answered ${oauthError}.`);
    this.oauthError = oauthError;
  }
}

async function fetchToken(client: OAuthClient): Promise<{ token: string; expiresAt: number }> {
  const grant: Record<string, string> = client.refreshToken
    ? { grant_type: "refresh_token", refresh_token: client.refreshToken }
    : { grant_type: "client_credentials", scope: client.scope };
  const response = await fetch(client.tokenUrl, {
    method: "POST",
    body: new URLSearchParams({ ...grant, client_id: client.clientId, client_secret: client.clientSecret }),
    redirect: "error",
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });

  const answer: unknown = await response.json().catch(() => null);
  const { data } = granted.safeParse(answer);
  if (!data) throw new TokenDenied(denied.safeParse(answer).data?.error ?? `HTTP ${response.status}`);
  return { token: data.access_token, expiresAt: Date.now() + (data.expires_in - MARGIN_SECONDS) * 1000 };
}

/** Nodemailer keeps the token, and asks again when it has expired. */
export function tokenProvider(client: OAuthClient): XOAuth2Options["provisionCallback"] {
  return (_user, _renew, done) => {
    fetchToken(client).then(
      ({ token, expiresAt }) => done(null, token, expiresAt),
      // Nodemailer sets the error's code, which that of a timeout does not allow.
      (cause: unknown) => done(new Error("There is no token for the mail server.", { cause })),
    );
  };
}
