import type { Role } from "@hr/rules/accounts/roles";

/** A phone's tabs. The first is where the app opens. */
export const TABS: Record<Role, string[]> = {
  employee: ["clock", "timesheet", "expenses", "leave", "more"],
  manager: ["clock", "inbox", "timesheet", "expenses", "more"],
  hr: ["clock", "inbox", "timesheet", "expenses", "more"],
  payroll: ["payroll", "documents", "clients", "more"],
};

/** The root stack's first route, which holds the tabs. Every other screen is pushed over it. */
export const TABS_ROUTE = "tabs";

/** Each tab is a stack of one screen, which gives it a native header. */
export function tabRoute(name: string): string {
  return `${name}Tab`;
}
