import { useEffect, useRef } from "react";
import type { ExpenseOptions } from "../use-expense-options.ts";
import type { ExpenseForm } from "./values.ts";

type OpenTrip = ExpenseOptions["trips"][number];

export function putOnTrip(form: ExpenseForm, trip: OpenTrip): void {
  form.set("tripId", trip.id);
  form.set("project", trip.project);
  form.set("customer", trip.customer);
  if (trip.end < form.values.date) form.set("date", trip.end);
}

/** A form that is opened from a newly approved trip starts from saved options, which do not have that trip yet. */
export function usePutOnTripOnceLoaded(form: ExpenseForm, trip: OpenTrip | undefined): void {
  const isDone = useRef(trip !== undefined);
  useEffect(() => {
    if (!trip || isDone.current) return;
    isDone.current = true;
    putOnTrip(form, trip);
  }, [form, trip]);
}
