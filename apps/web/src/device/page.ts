import type { Page } from "@hr/client/device/device.ts";

export const page: Page = {
  hasMouse: matchMedia("(pointer: fine)").matches,
  setLanguage: (language) => document.documentElement.setAttribute("lang", language),
};
