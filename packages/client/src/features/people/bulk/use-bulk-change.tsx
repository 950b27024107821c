import type { Role } from "@hr/rules/accounts/roles";
import { rolesManagedBy } from "@hr/rules/people/role-choice";
import ListChecks from "lucide-react-native/icons/list-checks";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Button, type IconButtonProps } from "../../../ui/button.tsx";
import type { RowSelection } from "../../../ui/tables/list-props.ts";
import { useIsWide } from "../../../ui/theme.ts";
import { ChangeSheet } from "./change-sheet.tsx";
import { useBulkText } from "./text.ts";
import { BULK_CHANGES, UndoSheet } from "./undo-sheet.tsx";

interface BulkChange {
  /** A table always has checkboxes. A phone has them once `selectAction` has been pressed. */
  selection: Omit<RowSelection<{ role: Role; employed: boolean }>, "loadAll"> | undefined;
  selectAction: IconButtonProps;
  /** Null with nothing to undo. */
  undoAction: IconButtonProps | null;
  sheets: ReactNode;
}

/** Changing many people at a time, and taking that back. */
export function useBulkChange(): BulkChange {
  const t = useBulkText();
  const wide = useIsWide();
  const roles = rolesManagedBy(useWorkplace().member);
  const changes = useApiQuery(BULK_CHANGES, {}).data?.bulkChanges ?? [];
  const [selected, setSelected] = useState<Set<string> | null>(null);
  const [sheet, setSheet] = useState<"change" | "undo" | null>(null);

  function finish(): void {
    setSheet(null);
    setSelected(null);
  }

  const selection: BulkChange["selection"] = {
    keys: selected ?? new Set(),
    onChange: setSelected,
    canSelect: ({ role, employed }) => employed && roles.includes(role),
    actions: <Button label={t("change")} onPress={() => setSheet("change")} />,
  };

  return {
    selection: wide || selected ? selection : undefined,
    selectAction: selected
      ? { icon: X, label: t("stopSelecting"), onPress: finish }
      : { icon: ListChecks, label: t("select"), onPress: () => setSelected(new Set()) },
    undoAction: changes.length > 0 ? { icon: Undo2, label: t("recent"), onPress: () => setSheet("undo") } : null,
    sheets: (
      <>
        {sheet === "change" && (
          <ChangeSheet memberIds={[...selection.keys]} onChanged={finish} onClose={() => setSheet(null)} />
        )}
        {sheet === "undo" && <UndoSheet changes={changes} onClose={() => setSheet(null)} />}
      </>
    ),
  };
}
