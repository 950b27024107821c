import type { Translated } from "@hr/rules/language";
import type { RosterRefusal } from "@hr/rules/schedules/roster/refusals";

export const rosterRefusals: Record<RosterRefusal, Translated> = {
  OWN_ROSTER: {
    en: "You can't change your own shifts. Ask your manager or HR.",
    it: "Non puoi modificare i tuoi turni. Chiedi al tuo responsabile o alle risorse umane.",
  },
  ROSTER_OUTSIDE_EMPLOYMENT: {
    en: "{{name}} is not employed on {{date, date}}.",
    it: "{{name}} non è in forza in data {{date, date}}.",
  },
  ROSTER_PERIOD_TOO_LONG: {
    en: "Choose at most {{limit}} days at a time.",
    it: "Scegli al massimo {{limit}} giorni alla volta.",
  },
  ROSTER_DRAFTS_CHANGED: {
    en: "These drafts have changed in the meantime. Check them and try again.",
    it: "Nel frattempo queste bozze sono cambiate. Controllale e riprova.",
  },
};
