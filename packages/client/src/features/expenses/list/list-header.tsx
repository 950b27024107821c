import { EXPENSE_GROUPINGS, freeExpenses, type ExpenseFilter, type ExpenseGrouping } from "@hr/rules/expenses/listing";
import { groupingsInUse } from "@hr/rules/organisation/areas";
import CreditCard from "lucide-react-native/icons/credit-card";
import FileText from "lucide-react-native/icons/file-text";
import ListFilter from "lucide-react-native/icons/list-filter";
import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { MainFigure } from "../../../ui/main-figure.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { useExpenseText } from "../text.ts";
import { useExpenseOptions } from "../use-expense-options.ts";
import { FilterSheet } from "./filter-sheet.tsx";
import { useListText } from "./text.ts";

export function ListSummary({ total, isFiltered }: { total: string; isFiltered: boolean }): ReactNode {
  const t = useListText();
  const navigator = useNavigator();
  const options = useExpenseOptions().data;
  const count = freeExpenses(options?.expenses ?? []).filter(({ status }) => status === "draft").length;
  return (
    <>
      <Inline justify="space-between" align="flex-end" wrap>
        <MainFigure label={t(isFiltered ? "filteredTotal" : "total")} value={total} />
        <Inline gap="none" wrap>
          {options?.hasCompanyCard && (
            <Button
              kind="plain"
              icon={CreditCard}
              label={t("cardCharges")}
              onPress={() => navigator.open("myCharges")}
            />
          )}
          <Button kind="plain" icon={FileText} label={t("reports")} onPress={() => navigator.open("expenseReports")} />
        </Inline>
      </Inline>
      {count > 0 && (
        <Banner
          message={t("drafts", { count })}
          action={{ label: t("makeReport"), onPress: () => navigator.open("editExpenseReport") }}
        />
      )}
    </>
  );
}

interface ControlsProps {
  groupBy: ExpenseGrouping;
  filter: ExpenseFilter;
  onGroupBy: (groupBy: ExpenseGrouping) => void;
  onFilter: (filter: ExpenseFilter) => void;
}

export function ListControls({ groupBy, filter, onGroupBy, onFilter }: ControlsProps): ReactNode {
  const t = useListText();
  const words = useExpenseText();
  const wide = useIsWide();
  const { flags } = useWorkplace();
  const [filtering, setFiltering] = useState(false);
  const count = [filter.status, filter.categoryId, filter.start || filter.end].filter(Boolean).length;
  const groupings = groupingsInUse(EXPENSE_GROUPINGS, flags).map((value) => ({ value, label: words(value) }));
  const segments = groupings.length > 1 && (
    <Segments label={t("groupBy")} options={groupings} value={groupBy} onChange={onGroupBy} />
  );

  return (
    <>
      {!wide && segments}
      <Inline>
        {wide && segments && <Stack grow>{segments}</Stack>}
        <Stack grow>
          <SearchField value={filter.search ?? ""} onChange={(search) => onFilter({ ...filter, search })} />
        </Stack>
        <Button
          kind="secondary"
          icon={ListFilter}
          label={count > 0 ? t("filtersOn", { count }) : t("filters")}
          onPress={() => setFiltering(true)}
        />
      </Inline>
      {filtering && <FilterSheet filter={filter} onChange={onFilter} onClose={() => setFiltering(false)} />}
    </>
  );
}
