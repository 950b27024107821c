import type { AttendanceRules } from "@hr/rules/attendance/day-facts";
import { DEFAULT_SETTINGS, type AttendanceSettings } from "@hr/rules/attendance/settings";
import type { OrganisationContext } from "../../context/context.ts";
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
    .select(["voucherMinutes", "overtimeToleranceMinutes", "smartWorkingDays"])
    .executeTakeFirstOrThrow();
  return {
    ...saved,
    voucherMinutes: saved.voucherMinutes ?? DEFAULT_SETTINGS.voucherMinutes,
    overtimeToleranceMinutes: saved.overtimeToleranceMinutes ?? DEFAULT_SETTINGS.overtimeToleranceMinutes,
    smartWorkingDays: saved.smartWorkingDays ?? DEFAULT_SETTINGS.smartWorkingDays,
  };
}

export async function loadAttendanceRules({ db, organisation }: OrganisationContext): Promise<AttendanceRules> {
  const { mealVouchersEnabled, voucherMinutes, overtimeToleranceMinutes } = await loadSettings(db);
  return {
    clocksPerDay: organisation.clocksPerDay,
    voucherMinutes: mealVouchersEnabled ? voucherMinutes : null,
    overtimeToleranceMinutes,
  };
}
