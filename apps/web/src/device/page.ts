import type { Page } from "@hr/client/device/device.ts";
import { watchKeyPresses } from "./key-presses.ts";
import { releases } from "./releases.ts";

const isApple = navigator.userAgent.includes("Mac OS");

const findKey: Page["findKey"] = {
  name: isApple ? "⌘K" : "Ctrl K",
  watch(onPress) {
    function listener(event: KeyboardEvent): void {
      if (!(event.ctrlKey || event.metaKey) || event.altKey || event.shiftKey || event.key.toLowerCase() !== "k")
        return;
      event.preventDefault();
      // A dialog would stay open over the screen that is found.
      if (!document.querySelector("[aria-modal]")) onPress();
    }
    // A text field keeps its keys from bubbling.
    window.addEventListener("keydown", listener, { capture: true });
    return () => window.removeEventListener("keydown", listener, { capture: true });
  },
};

export const page: Page = {
  releases,
  findKey,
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
