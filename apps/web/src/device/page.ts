import type { Page } from "@hr/client/device/device.ts";
import { watchKeyPresses } from "./key-presses.ts";
import { releases } from "./releases.ts";

export const page: Page = {
  releases,
  hasMouse: matchMedia("(pointer: fine)").matches,
  watchKeyPresses,
  setLanguage: (language) => document.documentElement.setAttribute("lang", language),
  askBeforeClosing() {
    const asking = new AbortController();
    window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal: asking.signal });
    return () => asking.abort();
  },
  forgetAddress: () => history.replaceState(null, "", "/"),
};
