import { inForceOn } from "@hr/rules/calendar/dated";
import { REST_DAY } from "@hr/rules/people/terms";
import { SCHEDULE_LABELS } from "@hr/rules/schedules/labels";
import { rotates, type ScheduleEntry } from "@hr/rules/schedules/schedule";
import { halvesOf } from "@hr/rules/schedules/shift";
import { sumOf } from "@hr/rules/sum";
import { useToday } from "../../../session/use-site-clock.ts";
import { defineText } from "../../../text/define-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import type { StoredShift } from "../shifts/documents.ts";

export const useCycleText = defineText("scheduleSettings", {
  ...SCHEDULE_LABELS,
  add: { en: "New schedule", it: "Nuovo orario" },
  dailyHours: { en: "Daily hours", it: "Orari giornalieri" },
  addDailyHours: { en: "New daily hours", it: "Nuovo orario giornaliero" },
  empty: { en: "No schedules yet", it: "Ancora nessun orario" },
  emptyHint: {
    en: "A schedule says which shift is worked on each day of a week, or of a rotating cycle.",
    it: "Un orario indica il turno di ogni giorno della settimana, o di un ciclo a rotazione.",
  },
  noShifts: {
    en: "A schedule is made of shifts. Add one first.",
    it: "Un orario è fatto di turni. Aggiungine prima uno.",
  },
  brush: { en: "Shift to enter", it: "Turno da inserire" },
  brushHint: {
    en: "Add a week or a day of it, or tap a day below to change that day.",
    it: "Aggiungine una settimana o un giorno, oppure tocca un giorno qui sotto per cambiarlo.",
  },
  cell: { en: "Day {{number}}: {{name}}", it: "Giorno {{number}}: {{name}}" },
  freeShort: { en: "Free", it: "Libero" },
  restShort: { en: "Rest", it: "Riposo" },
  addWeek: { en: "Add a week", it: "Aggiungi settimana" },
  addDay: { en: "Add a day", it: "Aggiungi giorno" },
  removeWeek: { en: "Remove a week", it: "Togli una settimana" },
  removeDay: { en: "Remove a day", it: "Togli un giorno" },
  noDays: {
    en: "Seven days make a week that repeats. Any other number makes a rotating cycle.",
    it: "Sette giorni formano una settimana che si ripete. Ogni altro numero forma un ciclo a rotazione.",
  },
  week: { en: "{{hours}} a week", it: "{{hours}} a settimana" },
  rotation_one: { en: "Every day · {{hours}} a week", it: "Tutti i giorni · {{hours}} a settimana" },
  rotation_other: {
    en: "Rotates every {{count}} days · {{hours}} a week on average",
    it: "Ciclo di {{count}} giorni · in media {{hours}} a settimana",
  },
});

/** A cycle's length and hours, with the shifts as they are today. */
export function useCycleSummary(): (days: ScheduleEntry[], shifts: StoredShift[]) => string {
  const t = useCycleText();
  const format = useFormat();
  const today = useToday();

  function minutesOf(shift: StoredShift | undefined): number {
    const { morning, afternoon } = shift ? halvesOf(inForceOn(shift.versions, today).hours) : REST_DAY;
    return morning + afternoon;
  }

  return (days, shifts) => {
    if (days.length === 0) return t("noDays");
    const minutes = sumOf(days, (entry) => minutesOf(shifts.find(({ id }) => id === entry)));
    const hours = format.duration(Math.round((7 * minutes) / days.length));
    return rotates({ days }) ? t("rotation", { count: days.length, hours }) : t("week", { hours });
  };
}
