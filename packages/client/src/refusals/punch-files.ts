import type { Translated } from "@hr/rules/language";
import type { PunchFilesRefusal } from "@hr/rules/terminals/file-refusals";

export const punchFilesRefusals: Record<PunchFilesRefusal, Translated> = {
  PUNCH_FILE_TOO_LARGE: {
    en: "A file may hold {{lines, number}} lines, and {{megabytes}} MB once unpacked. Split this one.",
    it: "Un file può contenere {{lines, number}} righe e {{megabytes}} MB una volta estratto. Dividilo.",
  },
  PUNCH_FILE_NEEDS_ZIP: {
    en: "This file is over 10 MB. Pack it into a ZIP file, or split it.",
    it: "Il file supera i 10 MB. Comprimilo in un file ZIP, oppure dividilo.",
  },
  PUNCH_FILE_EMPTY: { en: "This file holds no punches.", it: "Il file non contiene timbrature." },
  PUNCH_FILE_NOT_TEXT: {
    en: "This file cannot be opened. Choose text in UTF-8, a ZIP file of such text, or an Excel workbook (.xlsx).",
    it: "Impossibile aprire il file. Scegli un testo in UTF-8, un file ZIP che lo contiene o una cartella di Excel (.xlsx).",
  },
  TOO_MANY_PUNCHES_FOR_ONE: {
    en: "“{{code}}” has over {{limit, number}} punches. Try a shorter file, and check where its layout finds the badge.",
    it: "«{{code}}» ha più di {{limit, number}} timbrature. Prova con un file più corto e controlla dove il tracciato legge il badge.",
  },
  LINE_WITHOUT_PERSON: { en: "The badge or person is missing.", it: "Manca il badge o la persona." },
  PUNCH_NEEDS_ONE_PERSON: {
    en: "A punch needs exactly one of a badge number, a payroll number and an id.",
    it: "Una timbratura deve indicare uno solo tra numero di badge, matricola e identificativo.",
  },
  UNKNOWN_MEMBER_ID: { en: "No employee has this id.", it: "Nessun dipendente ha questo identificativo." },
  LINE_WITHOUT_DATE: { en: "“{{text}}” is not a date.", it: "«{{text}}» non è una data." },
  OTHER_DATE_ORDER: {
    en: "In “{{text}}” the day and the month are not in the layout's order, so no date of this file is read.",
    it: "In «{{text}}» giorno e mese non sono nell'ordine del tracciato, quindi nessuna data del file viene letta.",
  },
  LINE_WITHOUT_TIME: { en: "“{{text}}” is not a time of day.", it: "«{{text}}» non è un orario." },
  LINE_WITHOUT_DIRECTION: {
    en: "“{{text}}” means neither In nor Out.",
    it: "«{{text}}» non indica né entrata né uscita.",
  },
  DIRECTION_MEANS_BOTH: {
    en: "One value cannot mean both In and Out.",
    it: "Lo stesso valore non può indicare entrata e uscita.",
  },
  PLACE_ENDS_BEFORE_START: { en: "The field ends before it starts.", it: "Il campo finisce prima di iniziare." },
  LAYOUT_NAME_TAKEN: { en: "Another layout has this name.", it: "Un altro tracciato ha già questo nome." },
  IMPORT_STILL_RUNS: { en: "Wait until this import has ended.", it: "Attendi la fine dell'importazione." },
  WAITING_PUNCHES_CHANGED: {
    en: "These punches have changed in the meantime. Check the list again.",
    it: "Nel frattempo queste timbrature sono cambiate. Ricontrolla l'elenco.",
  },
};
