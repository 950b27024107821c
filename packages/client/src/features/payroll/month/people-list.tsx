import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { PayItemKind } from "@hr/rules/schedules/pay-items";
import { sumOf } from "@hr/rules/sum";
import type { ResultOf } from "gql.tada";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { List } from "../../../ui/list.tsx";
import { usePayrollText } from "../text.ts";
import { paramsOf } from "./selection.ts";
import { useMonthText } from "./text.ts";

const PEOPLE = graphql(`
  query PayrollPeople($selection: MonthSelection!, $search: String!, $page: PageInput) {
    page: payrollPeople(selection: $selection, search: $search, page: $page) {
      items {
        id
        name
        payrollNumber
        totals {
          item
          minutes
          days
        }
      }
      nextOffset
    }
  }
`);

const NO_BREAK_SPACE = "\u00A0";

type Person = ResultOf<typeof PEOPLE>["page"]["items"][number];

interface Figure {
  heading: string;
  figure: true;
  share: number;
  /** Empty for zero. */
  cell: (person: Person) => string;
}

/** Each person's totals. The children stand above the list. */
export function PeopleList({ selection, children }: { selection: MonthSelection; children: ReactNode }): ReactNode {
  const t = useMonthText();
  const words = usePayrollText();
  const navigator = useNavigator();
  const [search, setSearch] = useState("");
  const people = usePagedQuery(PEOPLE, { selection, search });
  const { ordinary, others } = useFigures();

  function summaryOf(person: Person): string {
    const filled = others.filter(({ cell }) => cell(person) !== "");
    return filled.map(({ heading, cell }) => `${heading} ${cell(person)}`.replaceAll(" ", NO_BREAK_SPACE)).join(" · ");
  }

  return (
    <List
      query={people}
      header={
        <>
          {children}
          <SearchField value={search} onChange={setSearch} />
        </>
      }
      empty={{ icon: Users, title: t("nobody"), message: t("nobodyHint") }}
      keyOf={({ id }) => id}
      row={(person) => ({
        title: person.name,
        subtitle: summaryOf(person),
        value: ordinary.cell(person),
        onPress: () => navigator.open("payrollPerson", { ...paramsOf(selection), id: person.id }),
      })}
      columns={[
        { heading: words("name"), cell: ({ name }) => name, share: 1.8 },
        { heading: words("payrollNumber"), cell: ({ payrollNumber }) => payrollNumber ?? "—" },
        ordinary,
        ...others.filter(({ cell }) => people.data?.some((person) => cell(person) !== "")),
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
    return { heading, figure: true, share: unit === "minutes" ? 1.25 : 0.8, cell };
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
