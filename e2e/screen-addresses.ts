import { globSync, readFileSync } from "node:fs";
import { DEMO_SIGN_INS } from "@hr/server/dev/demo/cast.ts";
import { sql } from "kysely";

const SCREEN_LISTS = "packages/client/src/**/screens.ts";

const employee = sql`(select id from members where email = ${DEMO_SIGN_INS.employee})`;

/** The screens that show the employee's own records. HR opens the others, but for the consultant's clients. */
const EMPLOYEE_PATHS =
  /^($|clock|attendance|timesheet|expenses|expense-reports|edit-expense|leave$|leave\/(new|requests)|trip|reimbursements|my-documents)/;

/** For each path that needs parameters, the query that finds them in the demo company, in the path's order. */
const PARAMETERS = {
  "requests/:subject/:id": sql`select subject, subject_id from approval_rounds where ended_at is null and subject = 'expense'`,
  "inbox/settings/:subject": sql`select 'leave'`,
  "settings/workflows/:subject": sql`select 'expense'`,
  "team/attendance/:memberId": sql`select ${employee}`,
  "team/extra-time/:memberId/:month": sql`select ${employee}, month from month_versions`,
  "team/timesheets/:id": sql`select id from timesheet_weeks where status = 'approved'`,
  "expense/:id?": sql`select source_id from payment_lines where member_id = ${employee} and kind = 'expense'`,
  "expense/:id/amend": sql`select source_id from payment_lines where member_id = ${employee} and kind = 'expense'`,
  "expense-reports/:id": sql`select id from expense_reports where member_id = ${employee}`,
  "leave/people/:memberId": sql`select ${employee}`,
  "leave/requests/:id": sql`select id from leave_requests where member_id = ${employee}`,
  "leave/shutdowns/:id": sql`select id from shutdowns`,
  "leave/ledger/:memberId/:categoryId": sql`select ${employee} as member, id from absence_categories order by position`,
  "trips/:id": sql`select id from trips where member_id = ${employee} order by start_date`,
  "trips/:tripId/allowances": sql`select id from trips where member_id = ${employee} order by start_date`,
  "reimbursements/:id": sql`select id from payments where member_id = ${employee}`,
  "payments/:id": sql`select id from payment_runs order by number desc`,
  "card-statements/:id": sql`select id from card_statements`,
  "card-charges/:id": sql`select charge_id from match_offers`,
  "projects/:id": sql`select id from projects order by code`,
  "recharge/:id": sql`select id from billed_statements`,
  "recharge/:customerId/:start/:end": sql`select customer_id, start_date, current_date from billed_statements`,
  "payroll/people/:month/:id": sql`select month, ${employee} from month_versions`,
  "payroll/files/:month": sql`select month from month_versions`,
  "payroll/codes/:month": sql`select month from month_versions`,
  "payroll/layout/:month/:id?": sql`select month from month_versions`,
  "payroll/changes/:month/:version": sql`select month, version from month_versions`,
  "payslips/:id": sql`select id from deliveries where status = 'draft'`,
  "person/:id": sql`select ${employee}`,
  "person/:id/details": sql`select ${employee}`,
  "person/:id/erase": sql`select id from members where not active order by name`,
  "person/:id/terms/:from?": sql`select ${employee}`,
};

/** Read as text, since the lists import React Native. So a new screen is found without being named here. */
function screenPaths() {
  const lists = globSync(SCREEN_LISTS).map((file) => readFileSync(file, "utf8"));
  const paths = Array.from(lists.join().matchAll(/path: "(.*)"/g), ([, path]) => path);
  const missing = Object.keys(PARAMETERS).filter((path) => !paths.includes(path));
  if (missing.length > 0) throw new Error(`${SCREEN_LISTS} has no screen at ${missing.join(", ")}.`);
  return paths;
}

function roleFor(path: string) {
  if (path === "clients") return "payroll";
  if (path === "my-shifts") return "worker";
  return EMPLOYEE_PATHS.test(path) ? "employee" : "hr";
}

async function addressOf(db, path: string) {
  const rows = PARAMETERS[path] ? (await PARAMETERS[path].execute(db)).rows : [];
  const values = Object.values(rows[0] ?? {});
  return `/${path}`.replace(/\/:\w+\??/g, (parameter) => {
    if (values.length > 0) return `/${String(values.shift())}`;
    if (parameter.endsWith("?")) return "";
    throw new Error(`PARAMETERS finds no record for ${path}.`);
  });
}

/** Every screen's address in the demo company, with a role that may open it. */
export function screenAddresses(db) {
  return Promise.all(screenPaths().map(async (path) => ({ role: roleFor(path), address: await addressOf(db, path) })));
}
