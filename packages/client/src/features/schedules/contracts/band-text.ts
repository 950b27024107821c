import { BAND_DAY_NAMES, BAND_TIME_NAMES } from "@hr/rules/schedules/labels";
import { defineText } from "../../../text/define-text.ts";

export const useBandText = defineText("payBands", {
  ...BAND_TIME_NAMES,
  ...BAND_DAY_NAMES,
  order: {
    en: "Each minute takes the first band that fits it. Ordinary time gets its band as a premium.",
    it: "Ogni minuto prende la prima fascia che gli corrisponde. Per le ore ordinarie è una maggiorazione.",
  },
  add: { en: "Add a band", it: "Aggiungi una fascia" },
  moveUp: { en: "Move band {{number}} up", it: "Sposta in alto la fascia {{number}}" },
  title: { en: "Pay band", it: "Fascia retributiva" },
  time: { en: "Kind of time", it: "Tipo di ore" },
  days: { en: "On which days", it: "In quali giorni" },
  daysHint: { en: "With none chosen, on every day.", it: "Se non ne scegli, vale tutti i giorni." },
  start: { en: "From", it: "Dalle" },
  end: { en: "To", it: "Alle" },
  hasClock: { en: "Only at some times of day", it: "Solo in una fascia oraria" },
  after: { en: "Only after so many hours of this kind", it: "Solo oltre queste ore dello stesso tipo" },
  fromTheFirst: { en: "From the first minute", it: "Dal primo minuto" },
  within: { en: "Those hours are counted", it: "Queste ore si contano" },
  item: { en: "Pay item", it: "Voce paga" },
  itemHint: { en: "Add more under Settings → Pay codes.", it: "Puoi aggiungerne in Impostazioni → Codici paghe." },
});
