import { DEFAULT_SETTINGS, type AttendanceSettings } from "@hr/rules/attendance/settings";
import type { InferResult } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";

interface SettingsAndFlags extends AttendanceSettings {
  tripsEarnVouchers: boolean;
  mealVouchersEnabled: boolean;
  smartWorkingEnabled: boolean;
}

type SavedSettings = InferResult<ReturnType<typeof selectSettings>>[number];

export async function loadSettings(db: Db): Promise<SettingsAndFlags> {
  return withDefaults(await selectSettings(db).executeTakeFirstOrThrow());
}

export function selectSettings(db: Db) {
  return db
    .selectFrom("organisationFlags")
    .leftJoin("attendanceSettings", "attendanceSettings.orgId", "organisationFlags.orgId")
    .select(["mealVouchersEnabled", "smartWorkingEnabled"])
    .select(["voucherHours", "tripsEarnVouchers", "overtimeToleranceMinutes", "smartWorkingDays", "trackedFrom"]);
}

export function withDefaults(saved: SavedSettings): SettingsAndFlags {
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
