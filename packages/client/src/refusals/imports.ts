import type { ImportsRefusal } from "@hr/rules/imports/refusals";
import type { Translated } from "@hr/rules/language";

export const importsRefusals: Record<ImportsRefusal, Translated> = {
  FILE_NOT_UTF8: {
    en: "The letters in this file cannot be read reliably. In Excel choose Save As, then “CSV UTF-8” or “Excel Workbook”.",
    it: "I caratteri di questo file non si leggono con certezza. In Excel scegli Salva con nome, poi «CSV UTF-8» o «Cartella di lavoro di Excel».",
  },
  FILE_NOT_A_TABLE: {
    en: "This file cannot be opened. Save it as an Excel Workbook (.xlsx) without a password, or as “CSV UTF-8”.",
    it: "Impossibile aprire il file. Salvalo come cartella di lavoro di Excel (.xlsx) senza password, oppure come «CSV UTF-8».",
  },
  TABLE_EMPTY: {
    en: "This file has no rows under its headings.",
    it: "Il file non contiene righe sotto le intestazioni.",
  },
  TABLE_TOO_LARGE: {
    en: "This file holds too much. Keep only the sheet that you need, with at most {{limit, number}} rows.",
    it: "Il file contiene troppi dati. Tieni solo il foglio che serve, con al massimo {{limit, number}} righe.",
  },
  QUOTE_NOT_CLOSED: {
    en: "A quotation mark on line {{line}} is out of place or never closed. Correct it and choose the file again.",
    it: "Alla riga {{line}} ci sono virgolette fuori posto o non chiuse. Correggi e scegli di nuovo il file.",
  },
  ROW_TOO_LONG: {
    en: "This row has more cells than there are headings. Look for a stray separator.",
    it: "La riga ha più celle che intestazioni. Cerca un separatore di troppo.",
  },
  ROW_REPEATED: {
    en: "An earlier row has this too. Keep one.",
    it: "Compare già in una riga precedente. Tienine una.",
  },
  NAME_ARCHIVED: {
    en: "This is archived. Name another, or first put it back in use in Settings.",
    it: "Questa voce è archiviata. Indicane un'altra, oppure rimettila prima in uso nelle Impostazioni.",
  },
  NAME_AMBIGUOUS: {
    en: "Several have this name. Add the code or the customer, to say which one you mean.",
    it: "Più voci hanno questo nome. Aggiungi il codice o il cliente per indicare quale intendi.",
  },
  NOT_A_DATE: {
    en: "There is no such date. Write it like 2027-03-31.",
    it: "Questa data non esiste. Scrivila come 31/03/2027.",
  },
  NOT_A_CHOICE: { en: "Write one of: {{en}}.", it: "Scrivi uno tra: {{it}}." },
};
