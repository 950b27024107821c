import type { MonthSelection } from "@hr/rules/payroll/inputs";
import { isCountedInDays } from "@hr/rules/payroll/pay-codes";
import type { PayItemKind } from "@hr/rules/schedules/pay-items";
import { sumOf } from "@hr/rules/sum";
import type { ResultOf } from "gql.tada";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSort } from "../../../navigation/use-sort.ts";
import { useFormat } from "../../../text/use-format.ts";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { List } from "../../../ui/list.tsx";
import type { Column } from "../../../ui/table.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { PeopleFilters, usePeopleFilter } from "../../people/people-filters.tsx";
import { usePayrollText } from "../text.ts";
import { paramsOf, useSelectionText } from "./selection.ts";
import { useMonthText } from "./text.ts";

const PEOPLE = graphql(`
  query PayrollPeople(
    $selection: MonthSelection!
    $search: String!
    $filter: PeopleFilter
    $table: TableInput
    $page: PageInput
  ) {
    page: payrollPeople(selection: $selection, search: $search, filter: $filter, table: $table, page: $page) {
      items {
        id
        name
        payrollNumber
        totals {
          key
          item
          minutes
          days
        }
      }
      nextOffset
      totals {
        rows
        items {
          key
          item
          code
          name
          minutes
          days
        }
      }
    }
  }
`);

const NO_BREAK_SPACE = "\u00A0";
const NARROWEST_COLUMN = 124;
const DIGIT_WIDTH = 8;

type Person = ResultOf<typeof PEOPLE>["page"]["items"][number];

type ItemSum = NonNullable<ResultOf<typeof PEOPLE>["page"]["totals"]>["items"][number];

/** Several pay items in one, for a phone's row. */
interface Figure {
  heading: string;
  /** Empty for zero. */
  cell: (person: Person) => string;
}

interface Props {
  selection: MonthSelection;
  monthStepper: ReactNode;
  siteFilter: ReactNode;
  /** Above the list. */
  children: ReactNode;
}

/** Each person's totals. A table has a column for each pay item that any of them has. */
export function PeopleList({ selection, monthStepper, siteFilter, children }: Props): ReactNode {
  const t = useMonthText();
  const words = usePayrollText();
  const format = useFormat();
  const navigator = useNavigator();
  const wide = useIsWide();
  const sort = useSort<"payrollPeople">("name");
  const [search, setSearch] = useState("");
  // The site is part of the selection, since it splits the month of someone who moved.
  const { department, managerId } = usePeopleFilter();
  const people = usePagedQuery(PEOPLE, { selection, search, filter: { department, managerId }, table: sort.table });
  const totals = people.firstAnswer?.page.totals;
  const { ordinary, others } = useFigures();

  function columnOf({ key, item, code, name, ...sum }: ItemSum): Column<Person> {
    const inDays = isCountedInDays(item);
    const unit = inDays ? "days" : "minutes";
    const amountOf = (person: Person): number => person.totals.find((total) => total.key === key)?.[unit] ?? 0;
    const shown = inDays ? format.number : format.duration;
    return {
      heading: code && code !== name ? `${code} · ${name}` : name,
      figure: true,
      // The total is the column's longest figure.
      minWidth: Math.max(NARROWEST_COLUMN, (shown(sum[unit]).length + 2) * DIGIT_WIDTH),
      cell: (person) => (amountOf(person) === 0 ? "" : shown(amountOf(person))),
      exported: (person) =>
        inDays ? { number: amountOf(person), decimals: 0 } : { number: amountOf(person) / 60, decimals: 2 },
      exportedUnit: inDays ? "days" : "hours",
      total: shown(sum[unit]),
      sorting: sort.byLargest(key),
    };
  }

  function summaryOf(person: Person): string {
    const filled = others.filter(({ cell }) => cell(person) !== "");
    return filled.map(({ heading, cell }) => `${heading} ${cell(person)}`.replaceAll(" ", NO_BREAK_SPACE)).join(" · ");
  }

  return (
    <List
      query={people}
      header={
        <>
          {!wide && monthStepper}
          {children}
        </>
      }
      filters={
        <>
          {wide && monthStepper}
          {siteFilter}
          <PeopleFilters filters={["department", "managerId"]} />
          <SearchField value={search} onChange={setSearch} />
        </>
      }
      rowCount={totals?.rows}
      exported={{ name: useSelectionText(selection), loadAll: people.loadAll }}
      empty={{ icon: Users, title: t("nobody"), message: t("nobodyHint") }}
      keyOf={({ id }) => id}
      row={(person) => ({
        title: person.name,
        subtitle: summaryOf(person),
        value: ordinary.cell(person),
        onPress: () => navigator.open("payrollPerson", { ...paramsOf(selection), id: person.id }),
      })}
      columns={[
        { heading: words("name"), cell: ({ name }) => name, share: 1.6, minWidth: 180, sorting: sort.by("name") },
        {
          heading: words("payrollNumber"),
          cell: ({ payrollNumber }) => payrollNumber ?? "—",
          exported: ({ payrollNumber }) => payrollNumber,
          share: 0.7,
          minWidth: 88,
          sorting: sort.by("payrollNumber"),
        },
        ...(totals?.items ?? []).map(columnOf),
      ]}
    />
  );
}

function useFigures(): { ordinary: Figure; others: Figure[] } {
  const t = usePayrollText();
  const format = useFormat();

  function figure(heading: string, unit: "minutes" | "days", items: PayItemKind[]): Figure {
    function cell({ totals }: Person): string {
      const sum = sumOf(totals, (total) => (items.includes(total.item) ? total[unit] : 0));
      if (sum === 0) return "";
      return unit === "minutes" ? format.duration(sum) : format.number(sum);
    }
    return { heading, cell };
  }

  return {
    ordinary: figure(t("ordinary"), "minutes", ["ordinary", "credited"]),
    others: [
      figure(t("supplementaryColumn"), "minutes", ["supplementary"]),
      figure(t("overtime"), "minutes", ["overtime", "restDayOvertime"]),
      figure(t("bankedColumn"), "minutes", ["banked"]),
      figure(t("undecided"), "minutes", ["undecided"]),
      figure(t("holiday"), "minutes", ["holiday"]),
      figure(t("absences"), "minutes", ["absence"]),
      figure(t("unworked"), "minutes", ["unexplained", "shortfall"]),
      figure(t("premiums"), "minutes", ["night", "premium"]),
      figure(t("trip"), "days", ["trip"]),
      figure(t("smartWorking"), "days", ["smartWorking"]),
      figure(t("voucher"), "days", ["voucher"]),
    ],
  };
}
