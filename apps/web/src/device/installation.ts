import type { Installation } from "@hr/client/device/device.ts";

export const installation: Installation = {
  client: "web",
  async deviceName() {
    // Only signing in needs it.
    const { default: Bowser } = await import("bowser");
    const { browser, os } = Bowser.parse(navigator.userAgent);
    return [browser.name || "Browser", os.name].filter(Boolean).join(", ");
  },
  // The names of the page's scripts hold a hash of the build.
  release: Array.from(document.scripts, ({ src }) => src)
    .filter((src) => src.startsWith(location.origin))
    .join(),
  serverUrl: location.origin,
  linkPrefixes: [location.origin],
};
