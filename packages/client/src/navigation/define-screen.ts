import { can, canForOthers, type Rights } from "@hr/rules/accounts/access";
import type { Permission } from "@hr/rules/accounts/permissions";
import type { Translated } from "@hr/rules/language";
import type { Area } from "@hr/rules/organisation/areas";
import type { LucideIcon } from "lucide-react-native";
import type { ComponentType, ElementType } from "react";
import type { Workplace } from "../session/viewer.ts";

/** Listed in the sidebar, or on a phone under More. */
export const MAIN_GROUPS = ["work", "team", "company", "account"] as const;

/** Listed on the Settings screen. */
export const SETTINGS_GROUPS = ["companySettings", "timeSettings", "moneySettings"] as const;

export type MenuGroup = (typeof MAIN_GROUPS)[number] | (typeof SETTINGS_GROUPS)[number];

export interface MenuEntry {
  group: MenuGroup | null;
  icon: LucideIcon;
  /** Who is offered it, if fewer than may open it. */
  isOffered?: (member: Rights, flags: Workplace["flags"]) => boolean;
  /** It is offered only where these two are on. */
  area?: Area;
  flag?: keyof Workplace["flags"];
  /** Draws a `Count` beside the entry. */
  Badge?: ComponentType;
}

export interface ScreenDefinition<Component = ElementType> {
  /** Its address. Parameters that the path does not name go in the query. */
  path: string;
  title: Translated;
  /** What it takes to open it. Null opens it to every member. */
  permission: Permission | null;
  /** The permission must be over more than oneself. */
  forOthers?: boolean;
  /** `lazy`, except for the few that everyone opens every day. Those come with the app, and not in dozens of pieces. */
  component: Component;
  menu?: MenuEntry;
}

export function defineScreen<Component>(screen: ScreenDefinition<Component>): ScreenDefinition<Component> {
  return screen;
}

export function mayOpen(member: Rights, { permission, forOthers }: ScreenDefinition): boolean {
  if (permission === null) return true;
  return forOthers ? canForOthers(member, permission) : can(member, permission);
}

export function isOfferedTo(member: Rights, flags: Workplace["flags"], { area, flag, isOffered }: MenuEntry): boolean {
  if (area && !flags.areas.includes(area)) return false;
  if (flag && !flags[flag]) return false;
  return isOffered?.(member, flags) ?? true;
}
