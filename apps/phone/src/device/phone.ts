import type { Device } from "@hr/client/device/device.ts";
import { namedLocks } from "@hr/client/named-locks.ts";
import { randomUUID } from "expo-crypto";
import { hide } from "expo-splash-screen";
import { connectivity } from "./connectivity.ts";
import { files } from "./files.ts";
import { haptics } from "./haptics.ts";
import { installation } from "./installation.ts";
import { keepAwake } from "./keep-awake.ts";
import { MomentInput } from "./moment-input.tsx";
import { notifications } from "./notifications.ts";
import { photos } from "./photos.ts";
import { QrScanner } from "./qr-scanner.tsx";
import { region } from "./region.ts";
import { secrets } from "./secrets.ts";
import { sharing } from "./sharing.ts";
import { signInBrowser } from "./sign-in-browser.ts";
import { storage } from "./storage.ts";
import { systemDialog } from "./system-dialog.ts";

export const phone: Device = {
  installation,
  network: { fetch, WebSocket },
  connectivity,
  secrets,
  storage,
  // The background task runs in the app's own JavaScript runtime.
  withLock: namedLocks(),
  files,
  photos,
  drops: null,
  sharing,
  signInBrowser,
  notifications,
  systemDialog,
  page: null,
  splash: { hide },
  region,
  haptics,
  keepAwake,
  newId: randomUUID,
  MomentInput,
  QrScanner,
};
