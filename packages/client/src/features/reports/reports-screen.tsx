import ChartColumn from "lucide-react-native/icons/chart-column";
import { useState, type ReactNode } from "react";
import type { ReportParams } from "../../navigation/screen-params.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { Screen } from "../../ui/layout/screen.tsx";
import { Inline } from "../../ui/layout/stack.tsx";
import { List } from "../../ui/list.tsx";
import { useIsWide } from "../../ui/theme.ts";
import { queryOf, toParams } from "./address.ts";
import { PeriodSheet } from "./controls/period-sheet.tsx";
import { SetupControls } from "./controls/setup-controls.tsx";
import { ReportActions } from "./report-actions.tsx";
import { Summary } from "./result/summary.tsx";
import { useLines } from "./result/use-lines.ts";
import { useTable } from "./result/use-table.tsx";
import { SaveSheet } from "./saved/save-sheet.tsx";
import { SavedReportChips } from "./saved/saved-report-chips.tsx";
import { useSavedReports, type SavedReport } from "./saved/use-saved-reports.ts";
import { useReportsText } from "./text.ts";
import { useSetup } from "./use-setup.ts";

export default function ReportsScreen({ savedId, ...params }: ReportParams & { savedId?: string }): ReactNode {
  const t = useReportsText();
  const wide = useIsWide();
  const { setParams } = useNavigator();
  const [sheet, setSheet] = useState<"period" | "save" | null>(null);
  const { setup, change, changeType } = useSetup(params);
  const query = queryOf(setup);
  const table = useTable(query);
  const { lines, whole } = useLines(query, table.order);
  const savedReports = useSavedReports();
  const opened = savedReports.find(({ id }) => id === savedId);

  function openSaved(saved: SavedReport): void {
    setParams({ ...toParams({ ...saved.query, rolling: saved.rolling }), savedId: saved.id });
  }

  const header = (
    <>
      <SavedReportChips reports={savedReports} opened={opened} onOpen={openSaved} />
      <SetupControls
        setup={setup}
        onChange={change}
        onChangeType={changeType}
        onChoosePeriod={() => setSheet("period")}
      />
      {whole && <Summary query={query} {...whole} onOpenRecords={table.openRecords} />}
      {whole && !wide && <Inline justify="flex-end">{table.sortChip}</Inline>}
    </>
  );

  return (
    <Screen
      width="wide"
      scroll={false}
      footer={<ReportActions query={query} hasFigures={whole !== undefined} onSave={() => setSheet("save")} />}
    >
      <List
        query={lines}
        keyOf={({ id }) => id}
        row={table.row}
        columns={table.columns}
        header={header}
        empty={{
          icon: ChartColumn,
          title: t("empty"),
          message: t("emptyHint"),
          action: { label: t("changePeriod"), onPress: () => setSheet("period") },
        }}
      />
      {sheet === "period" && <PeriodSheet setup={setup} onChange={change} onClose={() => setSheet(null)} />}
      {sheet === "save" && (
        <SaveSheet
          setup={setup}
          opened={opened}
          onSaved={(id) => setParams({ savedId: id })}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
