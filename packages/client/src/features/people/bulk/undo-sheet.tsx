import { DAYS_TO_UNDO } from "@hr/rules/people/bulk-change";
import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { Row } from "../../../ui/row.tsx";
import { useBulkText } from "./text.ts";

export const BULK_CHANGES = graphql(`
  query BulkChanges {
    bulkChanges {
      id
      madeAt
      field
      valueName
      people
    }
  }
`);

const UNDO_BULK_CHANGE = graphql(`
  mutation UndoBulkChange($id: Id!) {
    undoBulkChange(id: $id) {
      restored
      kept
    }
  }
`);

interface Props {
  changes: ResultOf<typeof BULK_CHANGES>["bulkChanges"];
  onClose: () => void;
}

export function UndoSheet({ changes, onClose }: Props): ReactNode {
  const t = useBulkText();
  const common = useCommonText();
  const format = useFormat();
  const undoChange = useApiMutation(UNDO_BULK_CHANGE, COMPANY_WIDE_TIMEOUT_MS);

  async function undo(id: string): Promise<void> {
    const { restored, kept } = (await undoChange({ id })).undoBulkChange;
    showToast(kept === 0 ? t("undone") : t("partlyUndone", { restored, total: restored + kept }));
    onClose();
  }

  return (
    <Sheet title={t("recent")} onClose={onClose}>
      <Section footnote={t("recentHint", { days: DAYS_TO_UNDO })}>
        {changes.map(({ id, field, valueName, people, madeAt }) => (
          <Row
            key={id}
            title={`${t(field)}: ${valueName ?? common("none")}`}
            subtitle={`${t("people", { count: people })} · ${format.moment(madeAt)}`}
            trailing={<Button kind="secondary" label={t("undo")} onPress={() => undo(id)} />}
          />
        ))}
      </Section>
    </Sheet>
  );
}
