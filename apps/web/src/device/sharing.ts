import type { Sharing } from "@hr/client/device/device.ts";

export const sharing: Sharing = {
  offerFile: async (url, name) => Object.assign(document.createElement("a"), { href: url, download: name }).click(),
  // A download belongs to the person, and the app keeps no copy.
  eraseCopies: async () => {},
};
