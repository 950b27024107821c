import { mayRecordAdvance } from "@hr/rules/trips/trip-actions";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { ReasonButton } from "../../expenses/corrections/reason-sheet.tsx";
import type { Trip } from "../trip-query.ts";
import { useTripText } from "./text.ts";

const UNDO_PAYMENT = graphql(`
  mutation UndoAdvancePayment($id: Id!, $reason: String!) {
    undoAdvancePayment(tripId: $id, reason: $reason)
  }
`);

const WAIVE = graphql(`
  mutation WaiveAdvance($id: Id!, $reason: String!) {
    waiveAdvance(tripId: $id, reason: $reason)
  }
`);

/** The less usual thing to do with the advance as it stands. */
export function AdvanceCorrection({ trip, onPay }: { trip: Trip; onPay: () => void }): ReactNode {
  const t = useTripText();
  const access = useAccessTo(trip);
  const undoPayment = useApiMutation(UNDO_PAYMENT);
  const waive = useApiMutation(WAIVE);
  const { id, advanceStatus } = trip;

  if (advanceStatus === "none" || !access.permissions.includes("payments.manage")) return null;
  if (!mayRecordAdvance(access)) return advanceStatus === "due" && <Banner message={t("ownAdvance")} />;
  if (advanceStatus === "waived") return <Button kind="plain" label={t("markPaid")} onPress={onPay} />;
  if (advanceStatus === "due") {
    return (
      <ReasonButton
        key="waive"
        kind="plain"
        title={t("waive")}
        message={t("waiveHint")}
        onConfirm={(reason) => waive({ id, reason })}
      />
    );
  }
  return (
    <ReasonButton
      key="undo"
      kind="plain"
      title={t("undoPaid")}
      message={t("undoPaidHint")}
      onConfirm={(reason) => undoPayment({ id, reason })}
    />
  );
}
