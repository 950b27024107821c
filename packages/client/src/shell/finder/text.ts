import { defineText } from "../../text/define-text.ts";

export const useFinderText = defineText("finder", {
  find: { en: "Find a person or page", it: "Trova persone e pagine" },
});
