import type { ErasureRefusal } from "@hr/rules/erasure/refusals";
import type { Translated } from "@hr/rules/language";

export const erasureRefusals: Record<ErasureRefusal, Translated> = {
  ERASURE_BLOCKED: {
    en: "Nothing was erased. First resolve what the page lists.",
    it: "Non è stato cancellato nulla. Prima risolvi quanto indicato nella pagina.",
  },
  NOT_THEIR_NAME: { en: "Type the name {{name}}.", it: "Scrivi il nome {{name}}." },
};
