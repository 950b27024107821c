import { isTooLateToCancel, managesTrip, mayChangeTrip, mayRecordAdvance } from "@hr/rules/trips/trip-actions";
import { isOpenTrip, tripAllows } from "@hr/rules/trips/trip-lifecycle";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccessTo } from "../../../session/use-access.ts";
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

const REPORTS_OF_EXPENSES = graphql(`
  query ReportsOfTripExpenses($tripId: Id!) {
    tripExpenses(tripId: $tripId, page: { limit: 200 }) {
      items {
        reportId
      }
    }
  }
`);

export type TripSheet = "close" | "payAdvance";

interface TripActions {
  /** For the foot of the screen, the most likely one last. */
  main: ButtonProps[];
  cancel: ButtonProps | null;
}

/** What the member may do with the trip as it stands. */
export function useTripActions(trip: Trip, openSheet: (sheet: TripSheet) => void): TripActions {
  const t = useTripText();

  const navigator = useNavigator();
  const confirm = useConfirm();
  const access = useAccessTo(trip);
  const cancelTrip = useApiMutation(CANCEL_TRIP);
  const reopenTrip = useApiMutation(REOPEN_TRIP);

  const { id, status } = trip;
  const { isOwn } = access;
  const isOwnAndClosed = isOwn && status === "closed";
  const expenses = useApiQuery(REPORTS_OF_EXPENSES, { tripId: id }, { enabled: isOwnAndClosed }).data?.tripExpenses;

  async function askToCancel(): Promise<void> {
    const question = { title: t("cancelTitle"), message: t("cancelMessage"), action: t("cancelNow") };
    if (await confirm({ ...question, decline: t("keep"), destructive: true })) await cancelTrip({ id });
  }

  const main: ButtonProps[] = [];
  if (status === "in_progress" && !trip.waitingChange && mayChangeTrip(access)) {
    main.push({ kind: "secondary", label: t("close"), onPress: () => openSheet("close") });
  }
  if (tripAllows(status, "reopen") && managesTrip(access)) {
    main.push({ kind: "secondary", label: t("reopen"), onPress: () => reopenTrip({ id }) });
  }
  if (trip.advanceStatus === "due" && mayRecordAdvance(access)) {
    main.push({ label: t("markPaid"), onPress: () => openSheet("payAdvance") });
  }
  if (tripAllows(status, "resubmit") && isOwn) {
    main.push({ label: t("edit"), onPress: () => navigator.open("tripRequest", { id }) });
  }
  if (isOpenTrip(status) && isOwn) {
    main.push({ label: t("addExpense"), onPress: () => navigator.open("expense", { tripId: id }) });
  }
  if (isOwnAndClosed && expenses?.items.some(({ reportId }) => reportId === null)) {
    main.push({ label: t("makeReport"), onPress: () => navigator.open("editExpenseReport", { tripId: id }) });
  }

  const mayCancel = tripAllows(status, "cancel") && mayChangeTrip(access) && !isTooLateToCancel(access, trip);
  return { main, cancel: mayCancel ? { kind: "plain", label: t("cancel"), onPress: askToCancel } : null };
}
