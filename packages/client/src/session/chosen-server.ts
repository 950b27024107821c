import { Refusal } from "@hr/rules/refusals/refusal";
import { createApi, isSessionRefusal } from "../api/create-api.ts";
import type { Device, SecretStore } from "../device/device.ts";
import { LOAD_VIEWER } from "./create-session.ts";

const KEY = "server";

/** The device as it talks to the server that its owner chose, or else to the build's own. */
export async function atChosenServer(device: Device): Promise<Device> {
  return atServer(device, (await device.storage.get(KEY)) ?? device.installation.serverUrl);
}

export async function chooseServer(device: Device, serverUrl: string): Promise<void> {
  if (serverUrl === device.installation.serverUrl) return device.storage.remove(KEY);

  // Only a server of ours tells a stranger to sign in.
  const stranger = createApi(atServer(device, serverUrl), { headers: () => ({}) });
  const isOurs = await stranger.request(LOAD_VIEWER, {}).then(() => false, isSessionRefusal);
  if (!isOurs) throw new Refusal("SERVER_NOT_FOUND", { field: "address" });
  await device.storage.set(KEY, serverUrl);
}

/** Each server has its own part of both stores, so no token, cache or queued write can reach another. */
function atServer(device: Device, serverUrl: string): Device {
  // A key of the secure store may hold only letters, digits, ".", "-" and "_".
  const prefix = `${serverUrl.replace(/[^a-z\d.-]/gi, (sign) => `_${sign.charCodeAt(0)}`)}__`;
  const keys = async (start: string): Promise<string[]> =>
    (await device.storage.keys(prefix + start)).map((key) => key.slice(prefix.length));
  return {
    ...device,
    installation: { ...device.installation, serverUrl },
    secrets: under(prefix, device.secrets),
    storage: { ...under(prefix, device.storage), keys },
  };
}

function under(prefix: string, store: SecretStore): SecretStore {
  return {
    get: (key) => store.get(prefix + key),
    set: (key, value) => store.set(prefix + key, value),
    remove: (key) => store.remove(prefix + key),
  };
}
