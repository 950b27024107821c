import { LAYOUT_FIELD_NAMES } from "@hr/rules/payroll/layout";
import { defineText } from "../../../text/define-text.ts";

export const useFieldName = defineText("layoutFields", LAYOUT_FIELD_NAMES);

export const useLayoutText = defineText("payrollLayout", {
  intro: {
    en: "Describe the file that your payroll program imports. Only you see this layout, and you can use it in each of your organisations.",
    it: "Descrivi il file che il tuo programma paghe importa. Il tracciato è solo tuo e puoi usarlo in ogni tua organizzazione.",
  },
  name: { en: "Name of the layout", it: "Nome del tracciato" },
  rows: { en: "A row for each person, pay code and", it: "Una riga per persona, codice paghe e" },
  daily: { en: "Day", it: "Giorno" },
  monthly: { en: "Month", it: "Mese" },
  kind: { en: "Kind of file", it: "Tipo di file" },
  delimited: { en: "Delimited", it: "Delimitato" },
  fixedWidth: { en: "Fixed width", it: "A larghezza fissa" },

  formats: { en: "Formats", it: "Formati" },
  separator: { en: "Separator", it: "Separatore" },
  semicolon: { en: "Semicolon", it: "Punto e virgola" },
  comma: { en: "Comma", it: "Virgola" },
  tab: { en: "Tab", it: "Tabulazione" },
  bar: { en: "Vertical bar", it: "Barra verticale" },
  hasHeadings: { en: "The first row has headings", it: "La prima riga ha le intestazioni" },
  encoding: { en: "Encoding", it: "Codifica" },
  utf8: { en: "UTF-8", it: "UTF-8" },
  latin1: { en: "Latin-1 (ANSI)", it: "Latin-1 (ANSI)" },
  extension: { en: "File extension", it: "Estensione del file" },
  dateFormat: { en: "How {{day, date}} is written", it: "Come si scrive {{day, date}}" },
  hoursFormat: { en: "How 7 h 30 min is written", it: "Come si scrive 7 h 30 min" },

  columns: { en: "Columns", it: "Colonne" },
  column: { en: "Column", it: "Colonna" },
  addColumn: { en: "Add a column", it: "Aggiungi una colonna" },
  edit: { en: "Edit {{name}}", it: "Modifica {{name}}" },
  moveUp: { en: "Move {{name}} up", it: "Sposta {{name}} in su" },
  moveDown: { en: "Move {{name}} down", it: "Sposta {{name}} in giù" },
  positions: { en: "Positions {{first}}–{{last}}", it: "Posizioni {{first}}–{{last}}" },
  field: { en: "Content", it: "Contenuto" },
  quantityHint: { en: "The hours or the days, in one column", it: "Le ore o i giorni, in una sola colonna" },
  unitHint: { en: "H for hours, G for days", it: "H per le ore, G per i giorni" },
  daysHint: { en: "Trips, smart working and meal vouchers", it: "Trasferte, smart working e buoni pasto" },
  text: { en: "Text", it: "Testo" },
  textHint: { en: "Leave it empty for a blank column.", it: "Lascialo vuoto per una colonna in bianco." },
  width: { en: "Width, in characters", it: "Larghezza, in caratteri" },
  padding: { en: "Filled with", it: "Riempimento" },
  spacesAfter: { en: "Spaces after", it: "Spazi dopo" },
  spacesBefore: { en: "Spaces before", it: "Spazi prima" },
  zerosBefore: { en: "Zeros before", it: "Zeri prima" },

  preview: { en: "Preview of {{month, month}}", it: "Anteprima di {{month, month}}" },
  noRows: {
    en: "There are no rows yet. They need a column for the quantity, and a month with recorded time.",
    it: "Non ci sono ancora righe. Servono una colonna per la quantità e un mese con ore registrate.",
  },
  tooLong: {
    en: "A value that does not fit its column shows as ###.",
    it: "Un valore troppo lungo per la sua colonna appare come ###.",
  },
  deleteMessage: {
    en: "Wherever it is your usual file, that will be CSV again.",
    it: "Dove è il tuo file abituale, si tornerà al CSV.",
  },
});
