import { ROLE_TABLE, type Role } from "@hr/rules/accounts/roles";
import { defineText } from "./define-text.ts";
import { useLocale } from "./locale.ts";

export const useCommonText = defineText("common", {
  save: { en: "Save", it: "Salva" },
  saved: { en: "Saved", it: "Salvato" },
  cancel: { en: "Cancel", it: "Annulla" },
  back: { en: "Back", it: "Indietro" },
  close: { en: "Close", it: "Chiudi" },
  done: { en: "Done", it: "Fine" },
  clear: { en: "Clear {{label}}", it: "Svuota {{label}}" },
  delete: { en: "Delete", it: "Elimina" },
  remove: { en: "Remove", it: "Rimuovi" },
  discard: { en: "Discard", it: "Scarta" },
  settings: { en: "Settings", it: "Impostazioni" },
  search: { en: "Search", it: "Cerca" },
  choose: { en: "Choose", it: "Scegli" },
  none: { en: "None", it: "Nessuno" },
  noMatch: { en: "Nothing matches. Try another word.", it: "Nessun risultato. Prova con un'altra parola." },
  noChoices: { en: "There is nothing to choose yet.", it: "Non c'è ancora nulla da scegliere." },
  tryAgain: { en: "Try again", it: "Riprova" },
  goneOrNotYours: {
    en: "It may have been deleted, or it is not yours to see.",
    it: "Forse è stato eliminato, oppure non hai il permesso di vederlo.",
  },
  checkField: { en: "Check the marked field.", it: "Controlla il campo evidenziato." },
  clashTitle: { en: "Someone else has changed this", it: "Un'altra persona ha modificato questi dati" },
  clashMessage: {
    en: "Nothing has been saved. You both changed the same thing, so see their version first. It replaces what you entered there, and your other changes stay.",
    it: "Non è stato salvato nulla. Avete modificato lo stesso dato: guarda prima la sua versione. Sostituisce ciò che hai inserito lì, e le altre tue modifiche restano.",
  },
  showTheirs: { en: "Show their version", it: "Mostra la sua versione" },
  loading: { en: "Loading", it: "Caricamento" },
  previousMonth: { en: "Previous month", it: "Mese precedente" },
  nextMonth: { en: "Next month", it: "Mese successivo" },
  previousYear: { en: "Previous year", it: "Anno precedente" },
  nextYear: { en: "Next year", it: "Anno successivo" },
  archived: { en: "Archived", it: "In archivio" },
  active: { en: "Active", it: "In uso" },
  activeHint: {
    en: "Switch off to archive. Past records stay as they are.",
    it: "Disattiva per archiviare. I dati passati restano invariati.",
  },
  deleteTitle: { en: "Delete this?", it: "Eliminare questa voce?" },
  deleteMessage: { en: "This can't be undone.", it: "L'operazione non si può annullare." },
  deleteForGood: { en: "Delete for good", it: "Elimina definitivamente" },
  discardTitle: { en: "Discard your changes?", it: "Scartare le modifiche?" },
  discardMessage: { en: "What you entered has not been saved.", it: "I dati inseriti non sono stati salvati." },
  preparing: { en: "Preparing… {{percent}}%", it: "Preparazione… {{percent}}%" },
  days_one: { en: "{{amount}} day", it: "{{amount}} giorno" },
  days_other: { en: "{{amount}} days", it: "{{amount}} giorni" },
});

export function useRoleName(): (role: Role) => string {
  const { language } = useLocale();
  return (role) => ROLE_TABLE[role].name[language];
}
