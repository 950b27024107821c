import type { Rights } from "@hr/rules/accounts/access";
import { isOfferedTo, mayOpen } from "../navigation/define-screen.ts";
import type { ScreenName } from "../navigation/screen-params.ts";
import type { MemberScreens, NamedScreen } from "../navigation/screens-context.ts";
import type { Workplace } from "../session/viewer.ts";
import { screens } from "./screens.ts";

/** A member's tabs are the first few of these that their menu offers, and then More. */
const TAB_ORDER: ScreenName[] = [
  "home",
  "inbox",
  "timesheet",
  "expenses",
  "leave",
  "myShifts",
  "payments",
  "expenseReports",
  "recharge",
  "budgets",
  "payroll",
  "documents",
  "clients",
];
const TABS_BEFORE_MORE = 4;

/** All that a session past its date may open while the server cannot be reached. */
const CLOCKING_ONLY: ScreenName[] = ["clock", "sync"];

function pick(among: NamedScreen[], names: ScreenName[]): NamedScreen[] {
  return names.flatMap((wanted) => among.filter(({ name }) => name === wanted));
}

export function screensOf(member: Rights, flags: Workplace["flags"], clockingOnly: boolean): MemberScreens {
  const all: NamedScreen[] = Object.entries(screens).map(([name, screen]) => ({ ...screen, name }));
  const allowed = all.filter((screen) => mayOpen(member, screen));
  if (clockingOnly) return { allowed: pick(allowed, CLOCKING_ONLY), tabs: pick(allowed, ["clock"]) };

  const offered = pick(allowed, TAB_ORDER).filter(({ menu }) => menu && isOfferedTo(member, flags, menu));
  return { allowed, tabs: [...offered.slice(0, TABS_BEFORE_MORE), ...pick(allowed, ["more"])] };
}
