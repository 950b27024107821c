import type { AttendanceRules } from "@hr/rules/attendance/day-facts";
import { DEFAULT_SETTINGS, type AttendanceSettings } from "@hr/rules/attendance/settings";
import type { MemberContext, OrganisationContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";

interface SettingsAndFlags extends AttendanceSettings {
  mealVouchersEnabled: boolean;
  smartWorkingEnabled: boolean;
}

export async function loadSettings(db: Db): Promise<SettingsAndFlags> {
  const saved = await db
    .selectFrom("organisationFlags")
    .leftJoin("attendanceSettings", "attendanceSettings.orgId", "organisationFlags.orgId")
    .select(["mealVouchersEnabled", "smartWorkingEnabled"])
    .select(["voucherHours", "overtimeToleranceMinutes", "smartWorkingDays", "trackedFrom"])
    .executeTakeFirstOrThrow();
  return {
    ...saved,
    voucherHours: saved.voucherHours ?? DEFAULT_SETTINGS.voucherHours,
    overtimeToleranceMinutes: saved.overtimeToleranceMinutes ?? DEFAULT_SETTINGS.overtimeToleranceMinutes,
    smartWorkingDays: saved.smartWorkingDays ?? DEFAULT_SETTINGS.smartWorkingDays,
  };
}

export function loadSettingsToEdit({ db, member }: MemberContext): Promise<AttendanceSettings> {
  requirePermission(member, "organisation.manage");
  return loadSettings(db);
}

export async function loadAttendanceRules({
  db,
  organisation,
}: OrganisationContext): Promise<AttendanceRules & Pick<AttendanceSettings, "smartWorkingDays">> {
  const { mealVouchersEnabled, voucherHours, overtimeToleranceMinutes, smartWorkingDays } = await loadSettings(db);
  return {
    clocksPerDay: organisation.clocksPerDay,
    voucherMinutes: mealVouchersEnabled ? Math.round(voucherHours * 60) : null,
    overtimeToleranceMinutes,
    smartWorkingDays,
  };
}
