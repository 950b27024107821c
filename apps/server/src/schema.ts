// Each of these files adds its queries and mutations to the builder as it loads.
import "./exports/fields.ts";
import "./features/accounts/fields.ts";
import "./features/organisation/fields.ts";
import "./features/people/fields.ts";
import "./features/notifications/fields.ts";
import "./features/approvals/fields.ts";
import "./features/holidays/fields.ts";
import "./features/schedules/fields.ts";
import "./features/leave/fields.ts";
import "./features/receipts/fields.ts";
import "./features/expenses/fields.ts";
import "./features/trips/fields.ts";
import "./features/cards/fields.ts";
import "./features/attendance/fields.ts";
import "./features/timesheets/fields.ts";
import "./features/reimbursements/fields.ts";
import "./features/recharge/fields.ts";
import "./features/payroll/fields.ts";
import "./features/reports/fields.ts";
import "./features/dashboard/fields.ts";
import "./files/fields.ts";
import "./imports/fields.ts";
import "./live/fields.ts";
import type { GraphQLSchema } from "graphql";
import { builder } from "./graphql/builder.ts";
import { wrapRootFields } from "./graphql/root-fields.ts";

export const schema: GraphQLSchema = wrapRootFields(builder.toSchema());
