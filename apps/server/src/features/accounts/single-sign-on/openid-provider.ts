import { Refusal } from "@hr/rules/refusals/refusal";
import type { FastifyBaseLogger } from "fastify";
import * as openid from "openid-client";
import { identityOf, kindOfIssuer } from "./claims.ts";
import { CALLBACK_PATH, type IdentityProvider, type SignInChecks } from "./identity-provider.ts";

/** The app waits 10 seconds for an answer. */
const TIMEOUT_SECONDS = 8;

interface ProviderSettings extends Pick<IdentityProvider, "name" | "domains"> {
  issuer: string;
  clientId: string;
  clientSecret: string;
  publicUrl: string;
}

export function openIdProvider(
  { name, domains, issuer, clientId, clientSecret, publicUrl }: ProviderSettings,
  log: FastifyBaseLogger,
  options?: openid.DiscoveryRequestOptions,
): IdentityProvider {
  const redirectUri = `${publicUrl}${CALLBACK_PATH}`;
  let discovered: openid.Configuration | undefined;

  /** At the first sign-in, so that the server starts while the provider is down. */
  async function discover(): Promise<openid.Configuration> {
    discovered ??= await openid.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      timeout: TIMEOUT_SECONDS,
      ...options,
    });
    return discovered;
  }

  async function fetchClaims(answer: string, { state, nonce, codeVerifier }: SignInChecks): Promise<openid.IDToken> {
    const configuration = await discover();
    const tokens = await openid.authorizationCodeGrant(configuration, new URL(`${redirectUri}?${answer}`), {
      expectedState: state,
      expectedNonce: nonce,
      pkceCodeVerifier: codeVerifier,
    });
    const claims = tokens.claims();
    if (!claims) throw new Error("The provider sent no ID token.");
    if (kindOfIssuer(issuer) !== "standard" || "email_verified" in claims) return claims;

    // The standard lets a provider leave the address out of the ID token.
    const { email, email_verified } = await openid.fetchUserInfo(configuration, tokens.access_token, claims.sub);
    return { ...claims, email, email_verified };
  }

  function refuse(error: unknown): never {
    const isProvidersNo =
      error instanceof openid.AuthorizationResponseError || error instanceof openid.ResponseBodyError;
    const reason = isProvidersNo ? error.error : undefined;
    log.warn({ err: error, reason }, "Single sign-on failed.");
    throw new Refusal(reason === "access_denied" ? "PROVIDER_DENIED" : "PROVIDER_FAILED", { values: { name } });
  }

  return {
    name,
    domains,
    async signInUrl({ state, nonce, codeVerifier }) {
      return openid.buildAuthorizationUrl(await discover().catch(refuse), {
        redirect_uri: redirectUri,
        // Entra names the tenant only with `profile`.
        scope: "openid email profile",
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: "S256",
        // The provider always asks: a computer may be shared, and any app on a phone can open this page.
        prompt: kindOfIssuer(issuer) === "standard" ? "login" : "select_account",
      }).href;
    },
    identify: async (answer, checks) => identityOf(await fetchClaims(answer, checks).catch(refuse), domains),
  };
}
