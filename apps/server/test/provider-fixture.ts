import { startRequiring } from "@hr/testing/accounts";
import { signInByProvider, workAccountOf } from "@hr/testing/single-sign-on";
import { onTestFinished } from "vitest";
import { addLoopbackProvider } from "./loopback-provider.ts";

/** Gives the server single sign-on for a company's domain, until the test ends. */
export async function aProviderFor(server, { hr }) {
  if (!server.runtime.identityProvider) onTestFinished(await addLoopbackProvider(server));
  server.runtime.identityProvider.domains.push(hr.email.split("@")[1]);
}

/** Gives HR's new session. */
export async function requireSingleSignOn(server, company) {
  await aProviderFor(server, company);
  const hr = await signInByProvider(server, workAccountOf(company.hr));
  await startRequiring(hr, "singleSignOn");
  return hr;
}
