import type { Translated } from "@hr/rules/language";
import type { PayslipsRefusal } from "@hr/rules/payslips/refusals";

export const payslipsRefusals: Record<PayslipsRefusal, Translated> = {
  NOT_A_PDF: { en: "This file is not a PDF. Choose another.", it: "Questo file non è un PDF. Scegline un altro." },
  PDF_BROKEN: { en: "This PDF is damaged. Export it again.", it: "Questo PDF è danneggiato. Esportalo di nuovo." },
  PDF_LOCKED: {
    en: "This PDF needs a password. Export it without one.",
    it: "Questo PDF richiede una password. Esportalo senza.",
  },
  PDF_WITHOUT_TEXT: {
    en: "This PDF is a scan without text, so no codice fiscale can be read. Use the PDF that the payroll program made.",
    it: "Questo PDF è una scansione senza testo, quindi i codici fiscali non sono leggibili. Usa il PDF prodotto dal programma paghe.",
  },
  PDF_TOO_MANY_PAGES: {
    en: "This PDF has more than 2,000 pages. Upload it in parts.",
    it: "Questo PDF supera le 2.000 pagine. Caricalo in più parti.",
  },
  PDF_TOO_COMPLEX: {
    en: "This PDF takes too much time or memory to open. Upload it in parts.",
    it: "Aprire questo PDF richiede troppo tempo o troppa memoria. Caricalo in più parti.",
  },
  SPLIT_INTERRUPTED: {
    en: "The server could not finish splitting this PDF. Try again.",
    it: "Il server non ha finito di dividere questo PDF. Riprova.",
  },
  DELIVERY_CHANGED: {
    en: "This upload has just changed. Check it again.",
    it: "Questo caricamento è appena cambiato. Controllalo di nuovo.",
  },
  DELIVERY_OUTDATED: {
    en: "A codice fiscale has changed since this PDF was split. Split it again.",
    it: "Un codice fiscale è cambiato da quando il PDF è stato diviso. Dividilo di nuovo.",
  },
  NOTHING_TO_DELIVER: {
    en: "Nobody would get anything new from this PDF.",
    it: "Nessuno riceverebbe nulla di nuovo da questo PDF.",
  },
  NOTHING_TO_PRINT: {
    en: "Everyone has an account, so there is nothing to print.",
    it: "Tutti hanno un account, quindi non c'è nulla da stampare.",
  },
  PAGE_NAMES_COLLEAGUE: {
    en: "This page holds a colleague's codice fiscale. Export the payslips again, with one person to a page.",
    it: "Questa pagina contiene il codice fiscale di un collega. Esporta di nuovo i cedolini, con una persona per pagina.",
  },
};
