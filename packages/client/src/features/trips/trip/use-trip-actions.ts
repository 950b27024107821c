import { isAdvanceDue, isTooLateToCancel, managesTrip, mayChangeTrip } from "@hr/rules/trips/trip-actions";
import { isOpenTrip, tripAllows } from "@hr/rules/trips/trip-lifecycle";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import type { ButtonProps } from "../../../ui/button.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import type { Trip } from "../trip-query.ts";
import { useTripText } from "./text.ts";

const CANCEL_TRIP = graphql(`
  mutation CancelTrip($id: Id!) {
    cancelTrip(id: $id)
  }
`);

const REOPEN_TRIP = graphql(`
  mutation ReopenTrip($id: Id!) {
    reopenTrip(id: $id)
  }
`);

const MARK_ADVANCE_PAID = graphql(`
  mutation MarkAdvancePaid($id: Id!) {
    markAdvancePaid(tripId: $id)
  }
`);

interface TripActions {
  /** For the foot of the screen, the most likely one last. */
  main: ButtonProps[];
  cancel: ButtonProps | null;
}

/** What the member may do with the trip as it stands. */
export function useTripActions(trip: Trip, startClosing: () => void): TripActions {
  const t = useTripText();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const access = useAccessTo(trip);
  const cancelTrip = useApiMutation(CANCEL_TRIP);
  const reopenTrip = useApiMutation(REOPEN_TRIP);
  const markAdvancePaid = useApiMutation(MARK_ADVANCE_PAID);
  const { id, status } = trip;
  const { isOwn, permissions } = access;

  async function askToCancel(): Promise<void> {
    const question = { title: t("cancelTitle"), message: t("cancelMessage"), action: t("cancelNow") };
    if (await confirm({ ...question, destructive: true })) await cancelTrip({ id });
  }

  async function askToMarkPaid(): Promise<void> {
    const title = t("markPaidTitle", { name: trip.travellerName, amount: money.format(trip.advance) });
    if (await confirm({ title, message: t("markPaidMessage"), action: t("markPaidNow") }))
      await markAdvancePaid({ id });
  }

  const main: ButtonProps[] = [];
  if (status === "in_progress" && !trip.waitingChange && mayChangeTrip(access)) {
    main.push({ kind: "secondary", label: t("close"), onPress: startClosing });
  }
  if (tripAllows(status, "reopen") && managesTrip(access)) {
    main.push({ kind: "secondary", label: t("reopen"), onPress: () => reopenTrip({ id }) });
  }
  if (isAdvanceDue(trip) && permissions.includes("payments.manage")) {
    main.push({ kind: isOwn ? "secondary" : "primary", label: t("markPaid"), onPress: askToMarkPaid });
  }
  if (tripAllows(status, "resubmit") && isOwn) {
    main.push({ label: t("edit"), onPress: () => navigator.open("tripRequest", { id }) });
  }
  if (isOpenTrip(status) && isOwn) {
    main.push({ label: t("addExpense"), onPress: () => navigator.open("expense", { tripId: id }) });
  }

  const mayCancel = tripAllows(status, "cancel") && mayChangeTrip(access) && !isTooLateToCancel(access, trip);
  return { main, cancel: mayCancel ? { kind: "plain", label: t("cancel"), onPress: askToCancel } : null };
}
