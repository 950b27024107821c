import type { PairingInput } from "@hr/rules/terminals/kiosk/inputs";
import type { ResultOf } from "gql.tada";
import { createApi } from "../../../../api/create-api.ts";
import { graphql } from "../../../../api/graphql.ts";
import type { Device } from "../../../../device/device.ts";
import { KIOSK_KEY } from "../../../../session/kiosk-mode.ts";
import { bearer } from "../../../../session/owed-sign-out.ts";

const TOKEN_KEY = "kiosk-token";

const PAIR = graphql(`
  mutation PairKiosk($code: String!, $pairingId: Id!) {
    pairKiosk(code: $code, pairingId: $pairingId)
  }
`);

export const SYNC = graphql(`
  mutation SyncKiosk($refusedPunches: Int!) {
    syncKiosk(refusedPunches: $refusedPunches) {
      id
      name
      siteId
      now
      zone {
        offsetMinutes
        nextChange {
          at
          offsetMinutes
        }
      }
      people {
        id
        givenName
        badgeHash
        cardHash
        numberHash
        pinHash
        lastPunch {
          kind
          at
        }
      }
    }
  }
`);

export type KioskState = ResultOf<typeof SYNC>["syncKiosk"];
export type KioskPerson = KioskState["people"][number];

export interface Pairing {
  token: string | null;
  state: KioskState;
}

export async function pair(device: Device, input: PairingInput): Promise<Pairing> {
  const { pairKiosk: token } = await createApi(device, { headers: () => ({}) }).request(PAIR, input);
  const api = createApi(device, { headers: () => bearer(token) });
  const { syncKiosk: state } = await api.request(SYNC, { refusedPunches: 0 });
  await device.secrets.set(TOKEN_KEY, token);
  await storeState(device, state);
  return { token, state };
}

export async function readPairing({ secrets, storage }: Device): Promise<Pairing | null> {
  const state = await storage.get(KIOSK_KEY);
  return state === null ? null : { token: await secrets.get(TOKEN_KEY), state: JSON.parse(state) };
}

export function storeState({ storage }: Device, state: KioskState): Promise<void> {
  return storage.set(KIOSK_KEY, JSON.stringify(state));
}

/** Erases all but the queue, whose punches go once the device is paired with their site again. */
export async function erasePairing({ secrets, storage }: Device): Promise<void> {
  for (const key of await storage.keys("kiosk/")) await storage.remove(key);
  await secrets.remove(TOKEN_KEY);
}
