import { defineText } from "../../text/define-text.ts";

export const useReceiptsText = defineText("receipts", {
  receipt: { en: "Receipt {{number}}", it: "Ricevuta {{number}}" },
  remove: { en: "Remove receipt {{number}}", it: "Rimuovi la ricevuta {{number}}" },
  removeTitle: { en: "Remove this receipt?", it: "Rimuovere la ricevuta?" },
  removeMessage: { en: "The expense itself is kept.", it: "La spesa resta com'è." },
  takePhoto: { en: "Take photo", it: "Scatta foto" },
  library: { en: "Library", it: "Galleria" },
  file: { en: "PDF or file", it: "PDF o file" },
  chooseFiles: { en: "Choose files", it: "Scegli i file" },
  dropHere: { en: "Drop receipts here: photos or PDFs", it: "Trascina qui le ricevute: foto o PDF" },
  cameraDenied: {
    en: "The camera is switched off for this app. Allow it in Settings, or use your library.",
    it: "La fotocamera è disattivata per questa app. Consentila nelle Impostazioni, o usa la galleria.",
  },
  openLibrary: { en: "Open library", it: "Apri galleria" },
  uploadFailed: { en: "The upload failed. The expense is kept.", it: "Caricamento non riuscito. La spesa è salvata." },
  retry: { en: "Retry", it: "Riprova" },
  page: { en: "Page {{number}} of {{pageCount}}", it: "Pagina {{number}} di {{pageCount}}" },
  previousPage: { en: "Previous page", it: "Pagina precedente" },
  nextPage: { en: "Next page", it: "Pagina successiva" },
  zoomIn: { en: "Zoom in", it: "Ingrandisci" },
  zoomOut: { en: "Zoom out", it: "Riduci" },
});
