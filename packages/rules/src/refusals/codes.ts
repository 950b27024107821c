import type { AccountsRefusal } from "../accounts/refusals.ts";
import type { ApiKeysRefusal } from "../api-keys/refusals.ts";
import type { ApprovalsRefusal } from "../approvals/refusals.ts";
import type { AttendanceRefusal } from "../attendance/refusals.ts";
import type { CardsRefusal } from "../cards/refusals.ts";
import type { ErasureRefusal } from "../erasure/refusals.ts";
import type { ExpensesRefusal } from "../expenses/refusals.ts";
import type { HolidaysRefusal } from "../holidays/refusals.ts";
import type { ImportsRefusal } from "../imports/refusals.ts";
import type { LeaveRefusal } from "../leave/refusals.ts";
import type { OrganisationRefusal } from "../organisation/refusals.ts";
import type { PayrollRefusal } from "../payroll/refusals.ts";
import type { PayslipsRefusal } from "../payslips/refusals.ts";
import type { PeopleRefusal } from "../people/refusals.ts";
import type { ProjectsRefusal } from "../projects/refusals.ts";
import type { ReceiptsRefusal } from "../receipts/refusals.ts";
import type { RechargeRefusal } from "../recharge/refusals.ts";
import type { ReimbursementsRefusal } from "../reimbursements/refusals.ts";
import type { ReportsRefusal } from "../reports/refusals.ts";
import type { SchedulesRefusal } from "../schedules/refusals.ts";
import type { RosterRefusal } from "../schedules/roster/refusals.ts";
import type { PunchFilesRefusal } from "../terminals/file-refusals.ts";
import type { KioskRefusal } from "../terminals/kiosk/refusals.ts";
import type { TimesheetsRefusal } from "../timesheets/refusals.ts";
import type { TripsRefusal } from "../trips/refusals.ts";

export type GeneralRefusal =
  | "NOT_ALLOWED"
  | "BAD_REQUEST"
  | "REQUIRED"
  | "INVALID_VALUE"
  | "INVALID_EMAIL"
  | "TEXT_TOO_SHORT"
  | "TEXT_TOO_LONG"
  | "NOT_A_NUMBER"
  | "NOT_A_WHOLE_NUMBER"
  | "TOO_MANY_DECIMALS"
  | "AMBIGUOUS_NUMBER"
  | "HOURS_UNREADABLE"
  | "AMBIGUOUS_DURATION"
  | "NUMBER_TOO_SMALL"
  | "NUMBER_TOO_BIG"
  | "TOO_MANY_ITEMS"
  | "TOO_MANY_ROWS_AT_ONCE"
  | "YEAR_OUT_OF_RANGE"
  | "END_BEFORE_START"
  | "STALE_EDIT"
  | "FILE_TOO_LARGE"
  | "UPLOAD_MISSING"
  | "KEPT_FILE_GONE"
  | "BROWSER_STORAGE_FAILED"
  | "WRITE_UNREADABLE"
  | "LINK_EXPIRED";

export type RefusalCode =
  | GeneralRefusal
  | ImportsRefusal
  | AccountsRefusal
  | OrganisationRefusal
  | PeopleRefusal
  | ApiKeysRefusal
  | ApprovalsRefusal
  | HolidaysRefusal
  | SchedulesRefusal
  | RosterRefusal
  | LeaveRefusal
  | ProjectsRefusal
  | ReceiptsRefusal
  | ExpensesRefusal
  | TripsRefusal
  | CardsRefusal
  | AttendanceRefusal
  | KioskRefusal
  | TimesheetsRefusal
  | PunchFilesRefusal
  | ReimbursementsRefusal
  | RechargeRefusal
  | PayrollRefusal
  | PayslipsRefusal
  | ErasureRefusal
  | ReportsRefusal;
