import { createApi } from "../api/create-api.ts";
import { graphql } from "../api/graphql.ts";
import { Outage } from "../api/outage.ts";
import type { Device } from "../device/device.ts";

const KEY = "owed-sign-out";

const SIGN_OUT = graphql(`
  mutation SignOut {
    signOut
  }
`);

/** A browser has no token to show: its cookie goes along by itself. */
export function bearer(token: string | null | undefined): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}

/** Signing out works offline, so the device remembers that the server has yet to hear of it. */
export function oweSignOut({ secrets }: Device, token: string | null): Promise<void> {
  return secrets.set(KEY, token ?? "");
}

export async function owesSignOut({ secrets }: Device): Promise<boolean> {
  return (await secrets.get(KEY)) !== null;
}

export async function sendOwedSignOut(device: Device): Promise<void> {
  const token = await device.secrets.get(KEY);
  if (token === null) return;
  try {
    await createApi(device, { headers: () => bearer(token) }).request(SIGN_OUT, {});
  } catch (failure) {
    if (failure instanceof Outage) return;
  }
  await forgetOwedSignOut(device);
}

export function forgetOwedSignOut({ secrets }: Device): Promise<void> {
  return secrets.remove(KEY);
}
