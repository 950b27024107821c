import type { Role } from "@hr/rules/accounts/roles";
import type { Translated } from "@hr/rules/language";
import type { LucideIcon } from "lucide-react-native";
import { lazy, type ComponentType } from "react";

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

export interface ScreenDefinition<Params> extends ScreenOutline {
  Component: ComponentType<Params>;
}

/** A browser fetches a screen with `load` when it is opened. A `Component` comes with the first script. */
type ScreenCode<Params> =
  | { load: () => Promise<{ default: ComponentType<Params> }> }
  | { Component: ComponentType<Params> };

/** A screen's parameters are its component's props. They travel in its address, so each is a string. */
export function defineScreen<Params extends object>(
  screen: ScreenOutline & ScreenCode<Params>,
): ScreenDefinition<Params> {
  return "load" in screen ? { ...screen, Component: lazy(screen.load) } : screen;
}
