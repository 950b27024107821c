// Each operation states an answer for every caller. "Owner" is the employee whose record it is about, and works in
// Milan. "Site HR" is HR for Milan, and "other site HR" for Turin. "Finance" is an outside accountant, and "outsider" is
// HR of another organisation. "Kiosk" is paired with Milan.

const EMPLOYEES = ["owner", "colleague", "manager", "otherManager", "hr", "siteHr", "otherSiteHr"];

export const CALLERS = ["anonymous", "kiosk", ...EMPLOYEES, "finance", "consultant", "outsider"];

/** These callers succeed. Every other one is refused. */
export function only(...allowed: string[]) {
  return Object.fromEntries(CALLERS.map((caller) => [caller, allowed.includes(caller)]));
}

export function withFinance(answers) {
  return { ...answers, finance: true };
}

// For operations that name no record. Each caller acts on their own, so the outsider succeeds too,
// and the test checks that they are shown nothing of this company.
export const ANYONE = only(...CALLERS);
export const ANY_MEMBER = only(...EMPLOYEES, "finance", "consultant", "outsider");
export const ANY_EMPLOYEE = only(...EMPLOYEES, "outsider");
export const ANY_MANAGER_OR_HR = only("manager", "otherManager", "hr", "siteHr", "otherSiteHr", "outsider");
export const ANY_HR_OR_SITE_HR = only("hr", "siteHr", "otherSiteHr", "outsider");
export const ANY_HR = only("hr", "outsider");
export const ANY_HR_OR_FINANCE = withFinance(ANY_HR);
export const ANY_HR_OR_CONSULTANT = only("hr", "consultant", "outsider");

// For operations that name a record of this company.
export const OUR_EMPLOYEES = only(...EMPLOYEES);
export const OUR_MEMBERS = only(...EMPLOYEES, "finance", "consultant");
export const OWNER_MANAGER_AND_HR = only("owner", "manager", "hr", "siteHr");
