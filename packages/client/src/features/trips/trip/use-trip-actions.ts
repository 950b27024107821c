import { isAdvanceDue, isTooLateToCancel, oversees, travelsOrOversees } from "@hr/rules/trips/trip-actions";
import { isOpenTrip, tripAllows } from "@hr/rules/trips/trip-lifecycle";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import type { ButtonProps } from "../../../ui/button.tsx";
import { useConfirm } from "../../../ui/confirm.tsx";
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
  const { member } = useWorkplace();
  const cancelTrip = useApiMutation(CANCEL_TRIP);
  const reopenTrip = useApiMutation(REOPEN_TRIP);
  const markAdvancePaid = useApiMutation(MARK_ADVANCE_PAID);
  const { id, status } = trip;
  const isOwn = member.id === trip.memberId;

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
  if (status === "in_progress" && !trip.waitingChange && travelsOrOversees(member, trip)) {
    main.push({ kind: "secondary", label: t("close"), onPress: startClosing });
  }
  if (tripAllows(status, "reopen") && oversees(member, trip)) {
    main.push({ kind: "secondary", label: t("reopen"), onPress: () => reopenTrip({ id }) });
  }
  if (isAdvanceDue(trip) && member.role === "hr") {
    main.push({ kind: isOwn ? "secondary" : "primary", label: t("markPaid"), onPress: askToMarkPaid });
  }
  if (tripAllows(status, "resubmit") && isOwn) {
    main.push({ label: t("edit"), onPress: () => navigator.open("tripRequest", { id }) });
  }
  if (isOpenTrip(status) && isOwn) {
    main.push({ label: t("addExpense"), onPress: () => navigator.open("expense", { tripId: id }) });
  }

  const mayCancel = tripAllows(status, "cancel") && travelsOrOversees(member, trip) && !isTooLateToCancel(member, trip);
  return { main, cancel: mayCancel ? { kind: "plain", label: t("cancel"), onPress: askToCancel } : null };
}
