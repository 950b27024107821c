import { defineText } from "../../../text/define-text.ts";

export const useCardStatementText = defineText("cardStatements", {
  show: { en: "Show", it: "Mostra" },
  statements: { en: "Statements", it: "Estratti conto" },
  toCheck: { en: "To check", it: "Da verificare" },
  import: { en: "Import", it: "Importa" },
  none: { en: "No statements yet", it: "Ancora nessun estratto conto" },
  noneHint: {
    en: "Add the cards, then import a statement. Its charges are matched with their holders' expenses.",
    it: "Aggiungi le carte, poi importa un estratto conto. I movimenti vengono abbinati alle spese dei titolari.",
  },
  nothingToCheck: { en: "No doubtful matches", it: "Nessun abbinamento dubbio" },
  period: { en: "Period", it: "Periodo" },
  imported: { en: "Imported", it: "Importato" },
  total: { en: "Total", it: "Totale" },
  holders: { en: "{{count, number}} holders", it: "{{count, number}} titolari" },
  unexplained: { en: "Unexplained", it: "Da giustificare" },
  toExplain: { en: "{{count, number}} to explain", it: "{{count, number}} da giustificare" },
  allExplained: { en: "All explained", it: "Tutto giustificato" },
  summary_one: { en: "1 charge, {{total}} in all", it: "1 movimento, {{total}} in tutto" },
  summary_other: {
    en: "{{count, number}} charges, {{total}} in all",
    it: "{{count, number}} movimenti, {{total}} in tutto",
  },
  delete: { en: "Delete statement", it: "Elimina estratto conto" },
  deleteHint: {
    en: "For a file that was imported by mistake. Its charges and their untouched drafts go. What people have entered stays.",
    it: "Per un file importato per errore. Spariscono i suoi movimenti e le loro bozze mai toccate. Ciò che le persone hanno inserito resta.",
  },

  intro: {
    en: "Files from Revolut Business and Wise, and OFX files, are read as they are. For any other, your answers are saved for the next file.",
    it: "I file di Revolut Business e Wise e i file OFX sono letti così come sono. Per gli altri, le tue risposte valgono anche per il file successivo.",
  },
  savedMapping: { en: "Use the saved mapping", it: "Usa le impostazioni salvate" },
  savedMappingHint: {
    en: "Reads columns, dates and signs as in the last file with these headings.",
    it: "Legge colonne, date e segni come nell'ultimo file con queste intestazioni.",
  },
  whichSign: { en: "How does this file write a purchase?", it: "Come è scritto un acquisto in questo file?" },
  negative: { en: "With a minus sign", it: "Con il segno meno" },
  positive: { en: "Without a minus sign", it: "Senza il segno meno" },
  whichCard: { en: "For the rows that name no known card.", it: "Per le righe che non indicano una carta nota." },
});
