import type { Translated } from "@hr/rules/language";
import type { TripsRefusal } from "@hr/rules/trips/refusals";

export const tripsRefusals: Record<TripsRefusal, Translated> = {
  TRIP_NOT_OPEN: { en: "This trip is not open.", it: "Questa trasferta non è aperta." },
};
