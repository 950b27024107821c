import type { Role } from "@hr/rules/accounts/roles";
import type { Translated } from "@hr/rules/language";
import type { LucideIcon } from "lucide-react-native";
import type { ComponentType } from "react";

/** Listed in the sidebar, or on a phone under More. */
export const MAIN_GROUPS = ["work", "team", "company", "account"] as const;

/** Listed on the Settings screen. */
export const SETTINGS_GROUPS = ["companySettings", "timeSettings", "moneySettings"] as const;

export type MenuGroup = (typeof MAIN_GROUPS)[number] | (typeof SETTINGS_GROUPS)[number];

export interface MenuEntry {
  group: MenuGroup | null;
  icon: LucideIcon;
  /** Who is offered it, if fewer than may open it. */
  roles?: readonly Role[];
  /** Draws a `Count` beside the entry. */
  Badge?: ComponentType;
}

export interface ScreenOutline {
  /** Its address. Parameters that the path does not name go in the query. */
  path: string;
  title: Translated;
  roles: readonly Role[];
  menu?: MenuEntry;
}

/** Its component is listed under the same name in `shell/screen-components.tsx`, which a browser fetches later. */
export function defineScreen(screen: ScreenOutline): ScreenOutline {
  return screen;
}
