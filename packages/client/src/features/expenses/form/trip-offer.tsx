import type { ReactNode } from "react";
import { Banner } from "../../../ui/banner.tsx";
import type { ExpenseOptions } from "../use-expense-options.ts";
import { putOnTrip } from "./put-on-trip.ts";
import { useFormText } from "./text.ts";
import type { ExpenseForm } from "./values.ts";

/** Offers the trip that the expense's date falls in, with its project and customer. */
export function TripOffer({ form, options }: { form: ExpenseForm; options: ExpenseOptions }): ReactNode {
  const t = useFormText();
  const { date, tripId } = form.values;
  const trip = options.trips.find(({ start, end }) => start <= date && date <= end);
  if (!trip || tripId) return null;

  const accept = (): void => putOnTrip(form, trip);
  return <Banner message={t("tripOffer", { name: trip.name })} action={{ label: t("addToTrip"), onPress: accept }} />;
}
