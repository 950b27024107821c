import type { AttendanceRefusal } from "@hr/rules/attendance/refusals";
import type { Translated } from "@hr/rules/language";

export const attendanceRefusals: Record<AttendanceRefusal, Translated> = {
  IN_AFTER_IN: {
    en: "You are already clocked in. Clock out first.",
    it: "Hai già timbrato l'entrata. Timbra prima l'uscita.",
  },
  OUT_WITHOUT_IN: {
    en: "You are not clocked in. Clock in first.",
    it: "Non hai timbrato l'entrata. Timbrala prima di uscire.",
  },
  PUNCH_OUT_OF_ORDER: { en: "A later punch is already recorded.", it: "È già registrata una timbratura successiva." },
  DEVICE_CLOCK_WRONG: { en: "This device's clock is wrong.", it: "L'orologio di questo dispositivo è sbagliato." },
};
