import type { Installation } from "@hr/client/device/device.ts";
import Constants from "expo-constants";
import { modelName } from "expo-device";
import { Platform } from "react-native";

const { extra, hostUri, scheme } = Constants.expoConfig ?? {};

/** To a phone, `localhost` is the phone itself. An app that Metro serves means Metro's machine by it. */
function serverUrl(): string {
  if (typeof extra?.serverUrl !== "string")
    throw new Error("Set SERVER_URL to the server's address when building the app.");
  const url = new URL(extra.serverUrl);
  if (hostUri && url.hostname === "localhost") url.hostname = new URL(`http://${hostUri}`).hostname;
  return url.origin;
}

export const installation: Installation = {
  client: "mobile",
  deviceName: async () => modelName ?? Platform.OS,
  release: String(extra?.builtAt),
  serverUrl: serverUrl(),
  linkPrefixes: [`${String(scheme)}://`],
};
