import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { ResultOf } from "gql.tada";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState, type ReactNode } from "react";
import { FlatList } from "react-native";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Button } from "../../../ui/button.tsx";
import { Chip } from "../../../ui/chip.tsx";
import { SCROLLING } from "../../../ui/layout/scrolling.ts";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { Row } from "../../../ui/row.tsx";
import { useBatchName, useBatchText } from "./text.ts";

const DAY_BATCHES = graphql(`
  query DayBatches($month: Month!, $page: PageInput) {
    page: dayBatches(month: $month, page: $page) {
      items {
        id
        kind
        reason
        madeByName
        madeAt
        days
        people
        firstName
        start
        end
        undoneAt
      }
      nextOffset
    }
  }
`);

const UNDO = graphql(`
  mutation UndoDayBatch($id: Id!) {
    undoDayBatch(id: $id) {
      undone
      kept
    }
  }
`);

type MadeBatch = ResultOf<typeof DAY_BATCHES>["page"]["items"][number];

/** Opens the month's batches, each with its Undo. Draws nothing until there is one. */
export function BatchHistory({ month }: { month: CalendarMonth }): ReactNode {
  const t = useBatchText();
  const batches = usePagedQuery(DAY_BATCHES, { month });
  const [isOpen, setIsOpen] = useState(false);
  if (!batches.data?.length) return null;

  return (
    <>
      <Chip text={t("history")} icon={Undo2} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t("history")} scroll={false} onClose={() => setIsOpen(false)}>
          <FlatList
            {...SCROLLING}
            data={batches.data}
            renderItem={({ item }) => <BatchRow batch={item} />}
            onEndReached={batches.loadMore}
          />
        </Sheet>
      )}
    </>
  );
}

function BatchRow({ batch }: { batch: MadeBatch }): ReactNode {
  const t = useBatchText();
  const nameOf = useBatchName();
  const format = useFormat();
  const undoBatch = useApiMutation(UNDO);
  const { id, kind, reason, days, people } = batch;

  async function undo(): Promise<void> {
    const { undone, kept } = (await undoBatch({ id })).undoDayBatch;
    showToast(
      [undone > 0 && t("undone", { count: undone }), kept > 0 && t("kept", { count: kept })].filter(Boolean).join(" "),
    );
  }

  const lines = [
    people === 1 ? `${batch.firstName}, ${format.period(batch)}` : t("size", { days, people }),
    reason,
    t("madeBy", { name: batch.madeByName, moment: format.moment(batch.madeAt) }),
  ];
  return (
    <Row
      title={nameOf(kind)}
      subtitle={lines.filter(Boolean).join("\n")}
      trailing={
        batch.undoneAt ? <Badge label={t("wasUndone")} /> : <Button kind="secondary" label={t("undo")} onPress={undo} />
      }
    />
  );
}
