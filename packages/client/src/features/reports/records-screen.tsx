import { weekOf } from "@hr/rules/calendar/dates";
import { OUTLINES } from "@hr/rules/reports/report-types";
import type { ResultOf } from "gql.tada";
import ChartColumn from "lucide-react-native/icons/chart-column";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { Header } from "../../navigation/header.tsx";
import type { ReportParams } from "../../navigation/screen-params.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useSort } from "../../navigation/use-sort.ts";
import { useFormat } from "../../text/use-format.ts";
import { Screen } from "../../ui/layout/screen.tsx";
import { Inline } from "../../ui/layout/stack.tsx";
import { List } from "../../ui/list.tsx";
import { MainFigure } from "../../ui/main-figure.tsx";
import type { Column } from "../../ui/table.tsx";
import { queryOf } from "./address.ts";
import { FilterChips } from "./controls/filter-chips.tsx";
import { useReportsText } from "./text.ts";
import { useFigureFormat } from "./use-figure-format.ts";
import { useReport } from "./use-report.ts";
import { useSetup } from "./use-setup.ts";

const RECORDS = graphql(`
  query ReportRecords($query: ReportQueryInput!, $table: TableInput, $page: PageInput) {
    page: reportRecords(query: $query, table: $table, page: $page) {
      items {
        id
        subjectId
        date
        personName
        description
        figures
      }
      nextOffset
      totals {
        rows
      }
    }
  }
`);

type ReportRecord = ResultOf<typeof RECORDS>["page"]["items"][number];

/** The records behind one figure of a report. */
export default function RecordsScreen(params: ReportParams): ReactNode {
  const t = useReportsText();
  const format = useFormat();
  const navigator = useNavigator();
  const { setup, change } = useSetup(params);
  const { type } = setup;
  const query = queryOf({ ...setup, groupBy: "month", thenBy: null });
  const figures = useFigureFormat(type);
  const sort = useSort<"reportRecords">("-date");
  const records = usePagedQuery(RECORDS, { query, table: sort.table });
  const total = useReport(query).data;

  function open({ subjectId: id, date }: ReportRecord): void {
    if (type === "hours") navigator.open("teamTimesheet", { id });
    else if (type === "attendance") navigator.open("attendanceDay", { memberId: id, date });
    else if (type === "utilisation") navigator.open("teamTimesheets", { weekStart: weekOf(date).start });
    else if (type === "revenue") navigator.open("projectSpend", { id });
    else if (type === "leave") navigator.open("leaveRequest", { id });
    else navigator.open("expense", { id });
  }

  const description: Column<ReportRecord> = {
    heading: t("description"),
    cell: (record) => record.description,
    share: 3,
    sorting: sort.by("description"),
  };
  const columns: Column<ReportRecord>[] = [
    { heading: t("date"), cell: ({ date }) => format.date(date), sorting: sort.byLargest("date") },
    { heading: t("person"), cell: ({ personName }) => personName, share: 1.5, sorting: sort.by("personName") },
    ...(type === "attendance" || type === "utilisation" ? [] : [description]),
    ...OUTLINES[type].measures.map((measure): Column<ReportRecord> => ({
      heading: t(measure),
      cell: (record) => figures.cell(measure, record),
      figure: true,
      total: total && figures.cell(measure, total),
      sorting: sort.byLargest(measure),
    })),
  ];

  const header = (
    <>
      <MainFigure label={format.period(setup)} value={total && figures.headline(total)} />
      <Inline wrap>
        <FilterChips setup={setup} onChange={change} />
      </Inline>
    </>
  );

  return (
    <Screen width="wide" scroll={false}>
      <Header title={t(type)} />
      <List
        query={records}
        keyOf={({ id }) => id}
        row={(record) => ({
          title: record.personName,
          subtitle: [format.date(record.date), record.description].filter(Boolean).join(" · "),
          value: figures.headline(record),
          onPress: () => open(record),
        })}
        columns={columns}
        header={header}
        rowCount={records.firstAnswer?.page.totals?.rows}
        empty={{ icon: ChartColumn, title: t("empty"), message: t("emptyHint") }}
      />
    </Screen>
  );
}
