// API keys as callers. An operation that is not named here must refuse a key that has every permission.
import { KEY_PERMISSIONS } from "@hr/rules/api-keys/key-permissions";

const PROJECT_QUERIES = ["projects", "project", "customers", "customer"];

const OPENED_BY = {
  sendPunches: ["sendPunches"],
  readPeople: ["people", "person", "sites", "departments"],
  readAttendance: [
    "teamPresence",
    "teamAttendance",
    "attendanceMonth",
    "attendanceDay",
    "teamCalendar",
    "leaveRequests",
    "leaveBalances",
    "teamLeaveBalances",
  ],
  readTimesheets: ["teamWeeks", "timesheetReview", ...PROJECT_QUERIES],
  readExpenses: ["expenseReports", "expenseReport", "expense", "receiptLink", "expenseCategories"],
  // It also opens `export`, but the matrix asks for an export that someone else has started.
  readPayroll: ["payrollMonth", "payrollPeople", "payrollPerson", "exportAttendance"],
  saveProjects: ["saveProject", "saveCustomer", ...PROJECT_QUERIES],
};

/** By caller's name, the keys with which an operation is tried, and the answer that each must get. */
export function keysFor(name: string, { answers }) {
  const opening = KEY_PERMISSIONS.filter((permission) => OPENED_BY[permission].includes(name));
  const others = KEY_PERMISSIONS.filter((permission) => !opening.includes(permission));

  const keys = { "key with every other permission": { permissions: others, answer: false } };
  for (const permission of opening) keys[`key that may ${permission}`] = { permissions: [permission], answer: true };
  if (opening.length > 0) {
    // Only keys send punches, so the outsider's own answer says nothing there.
    const answer = name === "sendPunches" || answers.outsider;
    keys["outsider's key"] = { permissions: opening, isOutsiders: true, answer };
  }
  return keys;
}
