import type { Sharing } from "@hr/client/device/device.ts";

function download(url: string, name: string): void {
  Object.assign(document.createElement("a"), { href: url, download: name }).click();
}

export const sharing: Sharing = {
  offerFile: async (url, name) => download(url, name),
  async offerText(text, name) {
    const url = URL.createObjectURL(new Blob([text]));
    download(url, name);
    // Safari reads the address only once the person has allowed the download.
    setTimeout(() => URL.revokeObjectURL(url), 60_000);
  },
  copyText: isSecureContext ? (text) => navigator.clipboard.writeText(text) : null,
  // A download belongs to the person, and the app keeps no copy.
  eraseCopies: async () => {},
};
