import type { Page } from "@hr/client/device/device.ts";
import { releases } from "./releases.ts";

export const page: Page = {
  releases,
  hasMouse: matchMedia("(pointer: fine)").matches,
  setLanguage: (language) => document.documentElement.setAttribute("lang", language),
};
