// A real OpenID provider on a free port. Its sign-in page takes the claims of whoever is to be signed in, as JSON.
import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import Provider from "oidc-provider";
import { allowInsecureRequests } from "openid-client";
import { openIdProvider } from "../src/features/accounts/single-sign-on/openid-provider.ts";

const PAGE = `<!doctype html><title>Acme ID</title><form><label>Claims <input name="claims"></label><button>Go on</button></form>`;
const CLIENT = { clientId: "hr", clientSecret: "a secret for tests only" };

/** Gives the server single sign-on, with no domains yet. Returns the function that takes it away. */
export async function addLoopbackProvider({ url, runtime }) {
  const http = createServer().listen(0, "127.0.0.1");
  await once(http, "listening");
  const issuer = `http://127.0.0.1:${http.address().port}`;
  const accounts = new Map();

  const provider = new Provider(issuer, {
    clients: [
      { client_id: CLIENT.clientId, client_secret: CLIENT.clientSecret, redirect_uris: [`${url}/sso/callback`] },
    ],
    claims: { email: ["email", "email_verified"], profile: ["name"] },
    jwks: { keys: [generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey.export({ format: "jwk" })] },
    cookies: { keys: ["a key for tests only"] },
    features: { devInteractions: { enabled: false } },
    ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
    findAccount: (_context, accountId) => ({ accountId, claims: () => accounts.get(accountId) }),
  });

  async function signInPage(request, response) {
    const typed = new URL(request.url, issuer).searchParams.get("claims");
    if (typed === null) return response.writeHead(200, { "content-type": "text/html" }).end(PAGE);
    const claims = JSON.parse(typed);
    if (!claims) return provider.interactionFinished(request, response, { error: "access_denied" });

    accounts.set(claims.sub, claims);
    const grant = new provider.Grant({ accountId: claims.sub, clientId: CLIENT.clientId });
    grant.addOIDCScope("openid email profile");
    const result = { login: { accountId: claims.sub }, consent: { grantId: await grant.save() } };
    return provider.interactionFinished(request, response, result);
  }

  const protocol = provider.callback();
  http.on("request", (request, response) => {
    void (request.url.startsWith("/interaction/") ? signInPage : protocol)(request, response);
  });

  const settings = { ...CLIENT, name: "Acme ID", issuer, domains: [], publicUrl: url };
  runtime.identityProvider = openIdProvider(settings, runtime.log, { execute: [allowInsecureRequests] });
  return () => {
    runtime.identityProvider = undefined;
    http.close().closeAllConnections();
  };
}
