import type { Translated } from "@hr/rules/language";
import type { KioskRefusal } from "@hr/rules/terminals/kiosk/refusals";

export const kioskRefusals: Record<KioskRefusal, Translated> = {
  PAIRING_CODE_WRONG: {
    en: "This code is wrong, used or expired. Check it, or ask HR for a new one.",
    it: "Il codice è errato, già usato o scaduto. Controllalo o chiedine uno nuovo alle risorse umane.",
  },
  BADGE_UNKNOWN: {
    en: "This badge is not known here. Try again, or ask HR.",
    it: "Badge non riconosciuto. Riprova o chiedi alle risorse umane.",
  },
  PIN_WRONG: { en: "Wrong number or PIN. Try again.", it: "Numero o PIN errato. Riprova." },
  PIN_NEEDS_NUMBER: {
    en: "First give this person a payroll number or a badge number that has only digits.",
    it: "Prima assegna a questa persona una matricola o un numero di badge di sole cifre.",
  },
  SITE_HAS_NOBODY: { en: "Nobody works at this site.", it: "In questa sede non lavora nessuno." },
};
