import { defineText } from "../../../text/define-text.ts";

export const useEditText = defineText("editWidgets", {
  shown: { en: "On your Home", it: "Nella tua Home" },
  others: { en: "More widgets", it: "Altri widget" },
  noneShown: { en: "Add a widget from the list below.", it: "Aggiungi un widget dall'elenco qui sotto." },
  everywhere: { en: "Your choice applies on all your devices.", it: "La scelta vale su tutti i tuoi dispositivi." },
  add: { en: "Add {{name}}", it: "Aggiungi {{name}}" },
  remove: { en: "Remove {{name}}", it: "Rimuovi {{name}}" },
  up: { en: "Move {{name}} up", it: "Sposta su {{name}}" },
  down: { en: "Move {{name}} down", it: "Sposta giù {{name}}" },
  placed: { en: "{{name}}: position {{position}} of {{all}}", it: "{{name}}: posizione {{position}} di {{all}}" },
  removed: { en: "{{name}}: removed", it: "{{name}}: widget rimosso" },
  reset: { en: "Reset", it: "Ripristina" },
  wasReset: { en: "The starting widgets are back.", it: "Sono tornati i widget iniziali." },
});
