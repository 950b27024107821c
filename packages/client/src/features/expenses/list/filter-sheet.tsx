import { IN_KNOWN_YEARS } from "@hr/rules/calendar/dates";
import { EXPENSE_STATUSES } from "@hr/rules/expenses/lifecycle";
import type { ExpenseFilter } from "@hr/rules/expenses/listing";
import { useState, type ReactNode } from "react";
import { useCommonText } from "../../../text/common-text.ts";
import { Button } from "../../../ui/button.tsx";
import { MomentField } from "../../../ui/fields/moment-field.tsx";
import { SelectField } from "../../../ui/fields/select-field.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { useExpenseText } from "../text.ts";
import { useExpenseOptions } from "../use-expense-options.ts";
import { useListText } from "./text.ts";

interface Props {
  filter: ExpenseFilter;
  onChange: (filter: ExpenseFilter) => void;
  onClose: () => void;
}

/** A picker gives nothing or a real date, but its year may be half typed. */
function dateOrNone(picked: ExpenseFilter["start"]): string | undefined {
  return picked && IN_KNOWN_YEARS.test(picked) ? picked : undefined;
}

export function FilterSheet({ filter: initial, onChange, onClose }: Props): ReactNode {
  const t = useListText();
  const words = useExpenseText();
  const common = useCommonText();
  const [filter, setFilter] = useState(initial);
  const categories = useExpenseOptions().data?.categories ?? [];
  const any = { value: null, label: t("any") };

  function apply({ start, end, ...rest }: ExpenseFilter): void {
    onChange({ ...rest, start: dateOrNone(start), end: dateOrNone(end) });
    onClose();
  }

  return (
    <Sheet
      title={t("filters")}
      onClose={onClose}
      footer={
        <Actions>
          <Button kind="secondary" label={t("clearFilters")} onPress={() => apply({})} />
          <Button label={common("done")} onPress={() => apply(filter)} />
        </Actions>
      }
    >
      <SelectField
        label={words("status")}
        options={[any, ...EXPENSE_STATUSES.map((status) => ({ value: status, label: words(status) }))]}
        value={filter.status ?? null}
        onChange={(status) => setFilter({ ...filter, status })}
      />
      <SelectField
        label={words("category")}
        options={[any, ...categories.map(({ id, name }) => ({ value: id, label: name }))]}
        value={filter.categoryId ?? null}
        onChange={(categoryId) => setFilter({ ...filter, categoryId })}
      />
      <MomentField
        optional
        mode="date"
        label={t("start")}
        value={filter.start ?? ""}
        onChange={(start) => setFilter({ ...filter, start })}
      />
      <MomentField
        optional
        mode="date"
        label={t("end")}
        value={filter.end ?? ""}
        onChange={(end) => setFilter({ ...filter, end })}
      />
    </Sheet>
  );
}
