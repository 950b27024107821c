import type { Widget } from "@hr/rules/dashboard/widgets";
import { defineText } from "../../text/define-text.ts";

export const useHomeText = defineText("home", {
  edit: { en: "Edit widgets", it: "Modifica i widget" },
  noWidgets: { en: "You have no widgets", it: "Non hai nessun widget" },
  addWidgets: { en: "Add widgets", it: "Aggiungi widget" },
  offline: {
    en: "Your figures will load once you are online. You can still punch.",
    it: "I tuoi dati si caricano appena torni online. Puoi timbrare comunque.",
  },
  outOfDate: { en: "These figures may be out of date.", it: "Questi dati potrebbero non essere aggiornati." },
  reload: { en: "Reload", it: "Ricarica" },
});

export const useWidgetName = defineText<Widget>("widgetName", {
  clock: { en: "Today's clocks", it: "Timbrature di oggi" },
  week: { en: "Hours this week", it: "Ore della settimana" },
  leave: { en: "Leave balances", it: "Ferie e permessi" },
  approvals: { en: "Pending approvals", it: "Da approvare" },
  trips: { en: "Open trips", it: "Trasferte aperte" },
  expenses: { en: "This month's expenses", it: "Spese del mese" },
  vouchers: { en: "Meal vouchers", it: "Buoni pasto" },
  smartWorking: { en: "Smart-working days", it: "Giorni di smart working" },
});
