import type { Device } from "@hr/client/device/device.ts";
import { namedLocks } from "@hr/client/named-locks.ts";
import { lazy } from "react";
import { v4 as randomUuid } from "uuid";
import { connectivity } from "./connectivity.ts";
import { drops } from "./drops.ts";
import { files } from "./files.ts";
import { installation } from "./installation.ts";
import { keepAwake } from "./keep-awake.ts";
import { MomentInput } from "./moment-input.tsx";
import { page } from "./page.ts";
import { photos } from "./photos.ts";
import { region } from "./region.ts";
import { sharing } from "./sharing.ts";
import { signInBrowser } from "./sign-in-browser.ts";
import { storage } from "./storage.ts";

export const browser: Device = {
  installation,
  network: { fetch: window.fetch.bind(window), WebSocket },
  connectivity,
  // A session's token is in an HttpOnly cookie. Only a kiosk's is kept here.
  secrets: storage,
  storage,
  // A page that is served over plain HTTP gets no locks across tabs.
  withLock: isSecureContext ? (name, work) => navigator.locks.request(name, work) : namedLocks(),
  files,
  photos,
  drops,
  sharing,
  signInBrowser,
  notifications: null,
  systemDialog: null,
  splash: { hide: () => document.querySelector("#splash")?.remove() },
  page,
  region,
  haptics: { confirm: () => navigator.vibrate?.(30) },
  keepAwake,
  newId: () => randomUuid(),
  MomentInput,
  QrScanner: lazy(() => import("./qr-scanner.tsx")),
};
