import type { Role } from "@hr/rules/accounts/roles";
import type { ScreenName } from "../shell/screens.ts";

/** A phone's tabs. The first is where the app opens. */
export const TABS: Record<Role, ScreenName[]> = {
  employee: ["home", "timesheet", "expenses", "leave", "more"],
  manager: ["home", "inbox", "timesheet", "expenses", "more"],
  hr: ["home", "inbox", "timesheet", "expenses", "more"],
  payroll: ["payroll", "documents", "clients", "more"],
};

/** The root stack's first route, which holds the tabs. Every other screen is pushed over it. */
export const TABS_ROUTE = "tabs";

/** Each tab is a stack of one screen, which gives it a native header. */
export function tabRoute(name: string): string {
  return `${name}Tab`;
}
