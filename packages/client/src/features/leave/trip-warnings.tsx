import type { Period } from "@hr/rules/calendar/dates";
import type { ReactNode } from "react";
import { useFormat } from "../../text/use-format.ts";
import { Banner } from "../../ui/banner.tsx";
import { useLeaveText } from "./text.ts";

export function TripWarnings({ trips }: { trips: Period[] }): ReactNode {
  const t = useLeaveText();
  const format = useFormat();
  return trips.map((trip, position) => (
    <Banner key={position} tone="warning" message={t("overTrip", { dates: format.period(trip) })} />
  ));
}
