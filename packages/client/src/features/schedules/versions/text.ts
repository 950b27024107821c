import { IS_DEFAULT } from "@hr/rules/schedules/labels";
import { defineText } from "../../../text/define-text.ts";

export const useVersionsText = defineText("ruleVersions", {
  name: { en: "Name", it: "Nome" },
  isDefault: IS_DEFAULT,
  defaultBadge: { en: "For new people", it: "Per i nuovi assunti" },
  assign: { en: "Give to people", it: "Assegna" },
  validFrom: { en: "Changes apply from", it: "Le modifiche valgono dal" },
  validFromHint: { en: "Earlier days stay as they are.", it: "I giorni precedenti restano invariati." },
  corrects: {
    en: "This corrects every day that this version covers, past ones too.",
    it: "La correzione vale per tutti i giorni di questa versione, anche quelli passati.",
  },
  versions: { en: "Versions", it: "Versioni" },
  versionsHint: {
    en: "Open a version to correct the days that it covers.",
    it: "Apri una versione per correggere i giorni in cui vale.",
  },
  remove: { en: "Remove version", it: "Rimuovi versione" },
  removeTitle: { en: "Remove this version?", it: "Rimuovere questa versione?" },
  removeMessage: {
    en: "The version before it then applies to its days, past ones too.",
    it: "Per i suoi giorni, anche quelli passati, varrà la versione precedente.",
  },
});
