// The device keeps a sealed ticket while its browser is at the provider. The provider's answer travels in an address,
// and is worth nothing without that ticket, which never does.
import type { Client, DeviceInput, SingleSignOnInput } from "@hr/rules/accounts/inputs";
import { addMinutes } from "@hr/rules/calendar/instants";
import { Refusal } from "@hr/rules/refusals/refusal";
import { randomNonce, randomPKCECodeVerifier, randomState } from "openid-client";
import { seal, unseal } from "../../../sealing.ts";
import type { Runtime } from "../../../services.ts";
import { keyFor } from "../../../signing.ts";
import { startSession, type IssuedSession } from "../sessions.ts";
import { accountOfIdentity } from "./identities.ts";
import type { IdentityProvider, SignInChecks } from "./identity-provider.ts";

const TICKET_MINUTES = 15;

interface Ticket extends SignInChecks {
  expiresAt: number;
}

function providerOf({ identityProvider }: Runtime): IdentityProvider {
  if (!identityProvider) throw new Refusal("NO_PROVIDER");
  return identityProvider;
}

function ticketKey({ secret }: Runtime): Buffer {
  return keyFor(secret, "single sign-on");
}

/** The state says which app asked, so that the answer can be sent on to it. */
export function clientOfState(state: string | null): Client {
  return state?.startsWith("mobile.") ? "mobile" : "web";
}

export async function startSingleSignOn(runtime: Runtime, client: Client): Promise<{ url: string; ticket: string }> {
  const ticket: Ticket = {
    state: `${client}.${randomState()}`,
    nonce: randomNonce(),
    codeVerifier: randomPKCECodeVerifier(),
    expiresAt: addMinutes(runtime.clock(), TICKET_MINUTES).getTime(),
  };
  return {
    url: await providerOf(runtime).signInUrl(ticket),
    ticket: await seal(ticketKey(runtime), JSON.stringify(ticket)),
  };
}

export async function finishSingleSignOn(
  runtime: Runtime,
  input: SingleSignOnInput,
  device: DeviceInput,
): Promise<IssuedSession> {
  const ticket: Ticket | null = JSON.parse((await unseal(ticketKey(runtime), input.ticket)) ?? "null");
  if (!ticket || ticket.expiresAt <= runtime.clock().getTime()) throw new Refusal("SIGN_IN_EXPIRED");

  const accountId = await accountOfIdentity(runtime, await providerOf(runtime).identify(input.answer, ticket));
  return startSession(runtime, { accountId, device, provedByCode: false, bySingleSignOn: true });
}
