import type { HoldCause } from "@hr/rules/attendance/request";
import type { Translated } from "@hr/rules/language";
import type { Notice } from "../notifications/notify.ts";

const HELD_TEXTS: Record<HoldCause, Translated> = {
  wrongClock: {
    en: "Your device's clock is wrong, so your punch was sent for approval",
    it: "L'orologio del tuo dispositivo è sbagliato: la timbratura è stata inviata in approvazione",
  },
  outOfTurn: {
    en: "A punch that synced late did not fit your day, so it was sent for approval",
    it: "Una timbratura sincronizzata in ritardo non quadra con le altre: è stata inviata in approvazione",
  },
  forgottenOut: {
    en: "The Out that you forgot was sent for approval",
    it: "L'uscita che avevi dimenticato è stata inviata in approvazione",
  },
  outsideEmployment: {
    en: "A punch lies outside your employment, so it was sent for approval",
    it: "Una timbratura è fuori dal tuo rapporto di lavoro: è stata inviata in approvazione",
  },
  otherSite: {
    en: "You clocked at another site's kiosk, so your punch was sent for approval",
    it: "Hai timbrato al totem di un'altra sede: la timbratura è stata inviata in approvazione",
  },
  lateOut: {
    en: "Your Out came 16 hours or more after your In, so it was sent for approval",
    it: "Hai timbrato l'uscita almeno 16 ore dopo l'entrata: è stata inviata in approvazione",
  },
};

function requestNotice(requestId: string, text: Translated): Notice {
  return { topic: "changes", text, path: `/requests/attendance/${requestId}` };
}

export function heldPunchNotice(requestId: string, cause: HoldCause): Notice {
  return requestNotice(requestId, HELD_TEXTS[cause]);
}

export function requestedForYouNotice(requestId: string, raisedByName: string): Notice {
  return requestNotice(requestId, {
    en: `${raisedByName} asked for a correction to your punches`,
    it: `${raisedByName} ha chiesto una correzione delle tue timbrature`,
  });
}
