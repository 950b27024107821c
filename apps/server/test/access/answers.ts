// Each operation states an answer for every caller. "Owner" is the employee whose record it is about,
// and "outsider" is HR of another organisation.

export const CALLERS = ["anonymous", "owner", "colleague", "manager", "otherManager", "hr", "consultant", "outsider"];

/** These callers succeed. Every other one is refused. */
export function only(...allowed: string[]) {
  return Object.fromEntries(CALLERS.map((caller) => [caller, allowed.includes(caller)]));
}

// For operations that name no record. Each caller acts on their own, so the outsider succeeds too,
// and the test checks that they are shown nothing of this company.
export const ANYONE = only(...CALLERS);
export const ANY_MEMBER = only("owner", "colleague", "manager", "otherManager", "hr", "consultant", "outsider");
export const ANY_EMPLOYEE = only("owner", "colleague", "manager", "otherManager", "hr", "outsider");
export const ANY_MANAGER_OR_HR = only("manager", "otherManager", "hr", "outsider");
export const ANY_HR = only("hr", "outsider");
export const ANY_HR_OR_CONSULTANT = only("hr", "consultant", "outsider");

// For operations that name a record of this company.
export const OUR_EMPLOYEES = only("owner", "colleague", "manager", "otherManager", "hr");
export const OWNER_MANAGER_AND_HR = only("owner", "manager", "hr");
