import { datesOf, periodOfMonth, type CalendarDate } from "@hr/rules/calendar/dates";
import { isCountedInDays } from "@hr/rules/payroll/pay-codes";
import type { ResultOf } from "gql.tada";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import type { SelectionParams } from "../../../navigation/screen-params.ts";
import { useFormat } from "../../../text/use-format.ts";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import SheetButton from "../sheet-button.tsx";
import { usePayrollText } from "../text.ts";
import { selectionOf, useSelectionText } from "./selection.ts";
import { useMonthText } from "./text.ts";

const PERSON = graphql(`
  query PayrollPerson($selection: MonthSelection!, $id: Id!) {
    person: payrollPerson(selection: $selection, id: $id) {
      name
      payrollNumber
      totals {
        key
        item
        code
        name
        minutes
        days
        lines {
          date
          minutes
        }
      }
    }
  }
`);

type Total = ResultOf<typeof PERSON>["person"]["totals"][number];

export default function PersonScreen({ id, ...params }: SelectionParams & { id: string }): ReactNode {
  const t = useMonthText();
  const words = usePayrollText();
  const selection = selectionOf(params);
  const selectionText = useSelectionText(selection);
  const query = useApiQuery(PERSON, { selection, id });

  return (
    <Loaded query={query}>
      {({ person: { name, payrollNumber, totals } }) => (
        <Screen
          footer={
            <Actions>
              <SheetButton {...selection} memberId={id} />
            </Actions>
          }
        >
          <Stack gap="none">
            <Text variant="title" role="heading">
              {name}
            </Text>
            {payrollNumber ? <Text colour="muted">{`${words("payrollNumber")} ${payrollNumber}`}</Text> : null}
            <Text colour="muted">{selectionText}</Text>
          </Stack>
          {totals.length === 0 ? (
            <EmptyState icon={CalendarOff} title={t("nothing")} />
          ) : (
            <>
              <Totals totals={totals} />
              <Days totals={totals} dates={datesOf(periodOfMonth(selection.month))} />
            </>
          )}
        </Screen>
      )}
    </Loaded>
  );
}

function Totals({ totals }: { totals: Total[] }): ReactNode {
  const t = useMonthText();
  const words = usePayrollText();
  const format = useFormat();

  return (
    <Section title={words("totals")}>
      {totals.map(({ key, item, code, name, minutes, days }) => (
        <Row
          key={key}
          title={name}
          subtitle={code}
          value={isCountedInDays(item) ? t("days", { count: days }) : format.duration(minutes)}
        />
      ))}
    </Section>
  );
}

function Days({ totals, dates }: { totals: Total[]; dates: CalendarDate[] }): ReactNode {
  const words = usePayrollText();
  const format = useFormat();

  function entriesOn(date: CalendarDate): string[] {
    return totals.flatMap(({ item, name, lines }) => {
      const line = lines.find((candidate) => candidate.date === date);
      if (!line) return [];
      return isCountedInDays(item) ? name : `${name} ${format.duration(line.minutes)}`;
    });
  }

  return (
    <Section title={words("detail")}>
      {dates
        .filter((date) => entriesOn(date).length > 0)
        .map((date) => (
          <Row key={date} title={format.date(date, "day")} subtitle={entriesOn(date).join(" · ")} />
        ))}
    </Section>
  );
}
