import type { Translated } from "@hr/rules/language";
import type { GeneralRefusal } from "@hr/rules/refusals/codes";

export const generalRefusals: Record<GeneralRefusal, Translated> = {
  NOT_ALLOWED: { en: "Not allowed", it: "Operazione non consentita" },
  BAD_REQUEST: {
    en: "The server could not read this. Check what you entered, or update the app.",
    it: "Il server non è riuscito a leggere i dati. Controllali, oppure aggiorna l'app.",
  },
  REQUIRED: { en: "Fill this in.", it: "Compila questo campo." },
  INVALID_VALUE: { en: "This value is not valid.", it: "Questo valore non è valido." },
  INVALID_EMAIL: { en: "Enter an address like name@company.com.", it: "Inserisci un indirizzo come nome@azienda.it." },
  TEXT_TOO_SHORT: { en: "Use at least {{limit}} characters.", it: "Usa almeno {{limit}} caratteri." },
  TEXT_TOO_LONG: { en: "Use at most {{limit, number}} characters.", it: "Usa al massimo {{limit, number}} caratteri." },
  NOT_A_NUMBER: { en: "Enter a number, such as 12.50.", it: "Inserisci un numero, ad esempio 12,50." },
  NOT_A_WHOLE_NUMBER: {
    en: "Enter a whole number, without decimals.",
    it: "Inserisci un numero intero, senza decimali.",
  },
  TOO_MANY_DECIMALS: {
    en: "Too many decimals: use at most {{limit}}.",
    it: "Troppi decimali: usane al massimo {{limit}}.",
  },
  HOURS_UNREADABLE: { en: "Write the hours as 7.5 or 7:30.", it: "Scrivi le ore come 7,5 oppure 7:30." },
  AMBIGUOUS_DURATION: {
    en: "Do you mean {{minutes}} or {{decimals}}? Write it with a colon.",
    it: "Intendi {{minutes}} o {{decimals}}? Scrivilo con i due punti.",
  },
  AMBIGUOUS_NUMBER: {
    en: "Do you mean {{large}} or {{small}}? Type it that way.",
    it: "Intendi {{large}} oppure {{small}}? Scrivilo così.",
  },
  NUMBER_TOO_SMALL: { en: "The least allowed is {{limit, number}}.", it: "Il minimo consentito è {{limit, number}}." },
  NUMBER_TOO_BIG: { en: "The most allowed is {{limit, number}}.", it: "Il massimo consentito è {{limit, number}}." },
  TOO_MANY_ITEMS: { en: "Choose at most {{limit, number}}.", it: "Scegline al massimo {{limit, number}}." },
  TOO_MANY_ROWS_AT_ONCE: {
    en: "This list has over {{limit, number}} rows. Narrow it with a search or a filter first.",
    it: "L'elenco supera le {{limit, number}} righe. Restringilo prima con una ricerca o un filtro.",
  },
  YEAR_OUT_OF_RANGE: {
    en: "Check the year. It needs four digits, from 1900 to 2199.",
    it: "Controlla l'anno. Servono quattro cifre, dal 1900 al 2199.",
  },
  END_BEFORE_START: { en: "The end is before the start.", it: "La fine precede l'inizio." },
  STALE_EDIT: {
    en: "This was changed elsewhere in the meantime. Check it and save again.",
    it: "Nel frattempo è stato modificato altrove. Controlla e salva di nuovo.",
  },
  FILE_TOO_LARGE: {
    en: "This file is over 10 MB. Choose a smaller one.",
    it: "Il file supera i 10 MB. Scegline uno più piccolo.",
  },
  UPLOAD_MISSING: { en: "The file did not arrive. Choose it again.", it: "Il file non è arrivato. Sceglilo di nuovo." },
  KEPT_FILE_GONE: {
    en: "This file is no longer on this device. Remove it, and add it again.",
    it: "Questo file non è più su questo dispositivo. Rimuovilo e aggiungilo di nuovo.",
  },
  BROWSER_STORAGE_FAILED: {
    en: "This was not saved: the browser could not store it. Free some space or reload the page, and try again.",
    it: "Non salvato: il browser non è riuscito a memorizzare i dati. Libera spazio o ricarica la pagina, e riprova.",
  },
  WRITE_UNREADABLE: {
    en: "This version of the app cannot read this change. Update the app, or discard the change.",
    it: "Questa versione dell'app non riesce a leggere la modifica. Aggiorna l'app oppure scarta la modifica.",
  },
  LINK_EXPIRED: { en: "This link has expired. Open the file again.", it: "Il link è scaduto. Apri di nuovo il file." },
};
