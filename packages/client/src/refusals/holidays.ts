import type { HolidaysRefusal } from "@hr/rules/holidays/refusals";
import type { Translated } from "@hr/rules/language";

export const holidaysRefusals: Record<HolidaysRefusal, Translated> = {
  HOLIDAY_EXISTS: { en: "This holiday is already there.", it: "Questa festività è già presente." },
};
