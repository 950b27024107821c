import { formatDuration } from "@hr/rules/calendar/format-dates";
import { roundAmount, type LeaveUnit } from "@hr/rules/leave/amounts";
import type { AuditValue } from "../../organisation/audit/audit.ts";

/** Hours are written with their minutes, since 3.3 could be read in two ways. */
export function auditedAmount(amount: number, unit: LeaveUnit): AuditValue {
  return unit === "hours" ? formatDuration(Math.round(amount * 60)) : roundAmount(amount, unit);
}
