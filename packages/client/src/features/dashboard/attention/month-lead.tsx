import { monthOf } from "@hr/rules/calendar/dates";
import { DAY_TOPICS } from "@hr/rules/change-topics";
import { isToResolve } from "@hr/rules/payroll/line-kinds";
import { sumOf } from "@hr/rules/sum";
import { useIsFocused } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { defineText } from "../../../text/define-text.ts";
import { Icon } from "../../../ui/icon.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { useKindHeading } from "../../payroll/closing/text.ts";
import { usePayrollMonth, type MonthOverview } from "../../payroll/use-payroll-month.ts";

// Naming the one kind of working time that is to resolve spares the server the search for findings.
const MONTH_STANDING = graphql(`
  query MonthStanding($month: Month!) {
    board: monthBoard(month: $month, kind: extraTime, withTimesheets: false) {
      counts {
        kind
        count
      }
      deciders {
        name
        count
      }
    }
  }
`);

const useText = defineText("monthLead", {
  title: { en: "Payroll for {{month, month}}", it: "Paghe di {{month, month}}" },
  open_one: { en: "Not closed: 1 item to resolve", it: "Da chiudere: 1 cosa da sistemare" },
  open_other: { en: "Not closed: {{count}} items to resolve", it: "Da chiudere: {{count}} cose da sistemare" },
  ready: { en: "Ready to close", it: "Pronto per la chiusura" },
  closed: { en: "Closed as version {{version}}", it: "Chiuso con la versione {{version}}" },
  changed: { en: "Changed since version {{version}}", it: "Cambiato dopo la versione {{version}}" },
  waiting: { en: "Waiting for a decision by", it: "In attesa della decisione di" },
});

/** How the month that HR should look at first stands, and whom it waits for. */
export default function MonthLead(): ReactNode {
  const overview = usePayrollMonth(undefined).data?.overview;
  return overview && <Standing overview={overview} />;
}

function Standing({ overview: { month, versions } }: { overview: MonthOverview }): ReactNode {
  const t = useText();
  const headingOf = useKindHeading();
  const navigator = useNavigator();
  const thisMonth = monthOf(useToday());
  const enabled = useIsFocused();
  const board = useApiQuery(MONTH_STANDING, { month }, { enabled, current: true, topics: DAY_TOPICS }).data?.board;
  if (!board) return null;

  const version = versions[0]?.version;
  const open = board.counts.filter(({ kind, count }) => count > 0 && (isToResolve(kind) || kind === "difference"));
  const hasChanged = open.some(({ kind }) => kind === "difference");
  const isDone = version !== undefined && !hasChanged;
  // A new organisation has no month to close yet.
  if (!version && open.length === 0 && month === thisMonth) return null;

  function state(): string {
    if (version) return t(hasChanged ? "changed" : "closed", { version });
    return open.length > 0 ? t("open", { count: sumOf(open, ({ count }) => count) }) : t("ready");
  }

  return (
    <Section title={t("title", { month })}>
      <Row
        leading={isDone ? <Icon icon={CircleCheck} colour="good" /> : <Icon icon={ListChecks} colour="warning" />}
        title={state()}
        subtitle={open.map(({ kind, count }) => `${headingOf(kind)} (${count})`).join(" · ")}
        onPress={() => navigator.open("monthClose", { month })}
      />
      {board.deciders.length > 0 && (
        <Row
          leading={<Icon icon={Hourglass} colour="warning" />}
          title={t("waiting")}
          subtitle={board.deciders.map(({ name, count }) => `${name} (${count})`).join(" · ")}
          onPress={() => navigator.open("monthClose", { month, view: "lines" })}
        />
      )}
    </Section>
  );
}
