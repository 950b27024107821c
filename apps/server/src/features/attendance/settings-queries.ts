import type { CompanyRules } from "@hr/rules/attendance/attendance-facts";
import { DEFAULT_SETTINGS, type AttendanceSettings } from "@hr/rules/attendance/settings";
import type { MemberContext, OrganisationContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";

interface SettingsAndFlags extends AttendanceSettings {
  tripsEarnVouchers: boolean;
  mealVouchersEnabled: boolean;
  smartWorkingEnabled: boolean;
}

export async function loadSettings(db: Db): Promise<SettingsAndFlags> {
  const saved = await db
    .selectFrom("organisationFlags")
    .leftJoin("attendanceSettings", "attendanceSettings.orgId", "organisationFlags.orgId")
    .select(["mealVouchersEnabled", "smartWorkingEnabled"])
    .select(["voucherHours", "tripsEarnVouchers", "overtimeToleranceMinutes", "smartWorkingDays", "trackedFrom"])
    .executeTakeFirstOrThrow();
  return {
    ...saved,
    voucherHours: saved.voucherHours ?? DEFAULT_SETTINGS.voucherHours,
    tripsEarnVouchers: saved.tripsEarnVouchers ?? true,
    overtimeToleranceMinutes: saved.overtimeToleranceMinutes ?? DEFAULT_SETTINGS.overtimeToleranceMinutes,
    smartWorkingDays: saved.smartWorkingDays ?? DEFAULT_SETTINGS.smartWorkingDays,
  };
}

export function loadSettingsToEdit({ db, member }: MemberContext): Promise<SettingsAndFlags> {
  requirePermission(member, "organisation.manage");
  return loadSettings(db);
}

export async function loadAttendanceRules({
  db,
  organisation,
}: OrganisationContext): Promise<CompanyRules & Pick<AttendanceSettings, "smartWorkingDays">> {
  const { mealVouchersEnabled, voucherHours, tripsEarnVouchers, overtimeToleranceMinutes, smartWorkingDays } =
    await loadSettings(db);
  return {
    clocksPerDay: organisation.clocksPerDay,
    voucherMinutes: mealVouchersEnabled ? Math.round(voucherHours * 60) : null,
    tripsEarnVouchers,
    overtimeToleranceMinutes,
    smartWorkingDays,
  };
}
