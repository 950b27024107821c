import { getFocusedRouteNameFromRoute, type NavigationState } from "@react-navigation/native";
import type { ScreenName } from "../../navigation/screen-params.ts";
import type { NamedScreen } from "../../navigation/screens-context.ts";
import { tabRoute } from "../../navigation/tabs.ts";
import { isInSidebar } from "./menu.ts";

/** The screens whose address does not begin with that of their section. */
const SECTIONS = new Map(
  Object.entries({
    expense: "expenses",
    amendExpense: "expenses",
    expenseReports: "expenses",
    expenseReport: "expenses",
    editExpenseReport: "expenses",
    tripRequest: "trips",
    personLeave: "leaveBalances",
    importOpeningBalances: "leaveBalances",
    importBookedLeave: "leaveBalances",
    shutdowns: "leaveBalances",
    newShutdown: "leaveBalances",
    shutdown: "leaveBalances",
    calendarFeed: "teamCalendar",
    newPaymentRun: "payments",
    accountsToConfirm: "payments",
    person: "people",
    personDetails: "people",
    personTerms: "people",
    request: "inbox",
    devices: "myProfile",
    password: "myProfile",
    organisations: "myProfile",
    newOrganisation: "myProfile",
    bankAccount: "myProfile",
    reimbursements: "myProfile",
    reimbursement: "myProfile",
  } satisfies Partial<Record<ScreenName, ScreenName>>),
);

function ownSectionOf({ name, path }: NamedScreen, sections: NamedScreen[]): string | undefined {
  return SECTIONS.get(name) ?? sections.find((section) => path.startsWith(`${section.path}/`))?.name;
}

/** The sidebar's entry under which the screen that is shown was opened, or else the one that it belongs to. */
export function sectionOf(
  { routes }: NavigationState,
  allowed: NamedScreen[],
  tabs: NamedScreen[],
): string | undefined {
  const sections = allowed.filter(isInSidebar);
  const [firstTab, ...otherTabs] = tabs;
  const [tabsRoute, overTabs] = routes;
  const focused = tabsRoute && getFocusedRouteNameFromRoute(tabsRoute);

  // The first tab lies beneath every screen that is opened by its address, so it tells nothing.
  const opened =
    routes.findLast((route) => sections.some(({ name }) => name === route.name)) ??
    otherTabs.find(({ name }) => tabRoute(name) === focused);
  if (opened) return opened.name;

  const screen = allowed.find(({ name }) => name === overTabs?.name);
  return (screen && ownSectionOf(screen, sections)) ?? firstTab?.name;
}
