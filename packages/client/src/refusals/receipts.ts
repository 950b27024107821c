import type { Translated } from "@hr/rules/language";
import type { ReceiptsRefusal } from "@hr/rules/receipts/refusals";

export const receiptsRefusals: Record<ReceiptsRefusal, Translated> = {
  RECEIPT_WRONG_TYPE: {
    en: "This file is neither a photo nor a PDF. Choose a JPEG, PNG, WebP, HEIC or PDF file.",
    it: "Il file non è né una foto né un PDF. Scegli un file JPEG, PNG, WebP, HEIC o PDF.",
  },
  RECEIPT_BROKEN: {
    en: "This file is damaged or incomplete. Download or photograph the receipt again.",
    it: "Il file è danneggiato o incompleto. Scarica o fotografa di nuovo la ricevuta.",
  },
  RECEIPT_LOCKED: {
    en: "This PDF is locked with a password. Attach a copy without one.",
    it: "Il PDF è protetto da password. Allega una copia non protetta.",
  },
  RECEIPT_TOO_MANY_PIXELS: {
    en: "This image has over {{limit}} megapixels. Attach a screenshot of it, or take the photo in the app.",
    it: "L'immagine supera i {{limit}} megapixel. Allegane uno screenshot, oppure scatta la foto dall'app.",
  },
  RECEIPT_TOO_MANY_PAGES: {
    en: "This PDF has over {{limit}} pages. Attach only the receipt.",
    it: "Il PDF supera le {{limit}} pagine. Allega solo la ricevuta.",
  },
  RECEIPT_TOO_COMPLEX: {
    en: "This file holds too much to be opened. Attach a photo or a screenshot of the receipt.",
    it: "Il file contiene troppi dati per essere aperto. Allega una foto o uno screenshot della ricevuta.",
  },
  RECEIPT_TOO_SLOW: {
    en: "This file takes too long to open. Attach a photo or a screenshot of the receipt.",
    it: "Il file impiega troppo ad aprirsi. Allega una foto o uno screenshot della ricevuta.",
  },
  TOO_MANY_RECEIPTS: {
    en: "An expense takes at most {{limit}} receipts.",
    it: "Una spesa può avere al massimo {{limit}} ricevute.",
  },
};
