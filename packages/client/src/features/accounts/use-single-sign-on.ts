import { useEffect, useEffectEvent, useState } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { useDevice } from "../../device/device-context.ts";
import type { Device } from "../../device/device.ts";
import { useSession } from "../../session/session-context.ts";
import { SIGNED_IN } from "../../session/viewer.ts";

/** It is on disk, because a browser leaves the app for the provider, and a phone may stop the app meanwhile. */
const TICKET = "single-sign-on";

const PROVIDER = graphql(`
  query IdentityProviderName {
    identityProviderName
  }
`);

const START = graphql(`
  mutation StartSingleSignOn($client: Client!) {
    started: startSingleSignOn(client: $client) {
      url
      ticket
    }
  }
`);

const FINISH = graphql(
  `
    mutation FinishSingleSignOn($ticket: String!, $answer: String!, $device: DeviceInput!) {
      signedIn: finishSingleSignOn(ticket: $ticket, answer: $answer, device: $device) {
        ...SignedIn
      }
    }
  `,
  [SIGNED_IN],
);

interface SingleSignOn {
  /** Null on a server that has none. */
  providerName: string | null;
  isFinishing: boolean;
  start: () => Promise<void>;
}

/** An answer can arrive twice, or without having been asked for. Only one finds the ticket. */
function takeTicket({ secrets, withLock }: Device): Promise<string | null> {
  return withLock(TICKET, async () => {
    const ticket = await secrets.get(TICKET);
    await secrets.remove(TICKET);
    return ticket;
  });
}

export function useSingleSignOn(onFailure: (failure: unknown) => void): SingleSignOn {
  const device = useDevice();
  const { installation, secrets, signInBrowser } = device;
  const { client } = installation;
  const session = useSession();
  const providerName = useApiQuery(PROVIDER, {}).data?.identityProviderName ?? null;
  const [isFinishing, setIsFinishing] = useState(false);

  async function finish(answer: string): Promise<void> {
    const ticket = await takeTicket(device);
    if (ticket === null) return;
    const variables = { ticket, answer, device: { client, name: await installation.deviceName() } };
    setIsFinishing(true);
    await session
      .exchange(async (api) => (await api.request(FINISH, variables)).signedIn)
      .finally(() => setIsFinishing(false));
  }

  async function start(): Promise<void> {
    const { started } = await session.api.request(START, { client });
    await secrets.set(TICKET, started.ticket);
    const answer = await signInBrowser.open(started.url);
    if (answer !== null) await finish(answer);
  }

  const onAnswer = useEffectEvent((answer: string) => void finish(answer).catch(onFailure));
  useEffect(() => signInBrowser.watchAnswers((answer) => onAnswer(answer)), [signInBrowser]);

  return { providerName, isFinishing, start: () => start().catch(onFailure) };
}
