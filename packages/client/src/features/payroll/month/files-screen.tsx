import type { MonthSelection } from "@hr/rules/payroll/inputs";
import type { ResultOf } from "gql.tada";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import type { SelectionParams } from "../../../navigation/screen-params.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCan } from "../../../session/use-access.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { choiceOf, isSameFile, useFiles } from "../file-options.ts";
import { GAP, useFixGap } from "../use-fix-gap.ts";
import { usePayrollMonth, type MonthOverview } from "../use-payroll-month.ts";
import { DownloadButton } from "./download-button.tsx";
import { FilePicker } from "./file-picker.tsx";
import { selectionOf, useSelectionText } from "./selection.ts";
import { useMonthText } from "./text.ts";

const GAPS = graphql(
  `
    query PayrollGaps($selection: MonthSelection!, $format: PayrollFormat!, $layoutId: Id, $page: PageInput) {
      page: payrollGaps(selection: $selection, format: $format, layoutId: $layoutId, page: $page) {
        items {
          ...PayrollGap
        }
        nextOffset
      }
    }
  `,
  [GAP],
);

export default function FilesScreen(params: SelectionParams): ReactNode {
  const query = usePayrollMonth(params.month);
  return (
    <Loaded query={query}>{({ overview }) => <Files overview={overview} selection={selectionOf(params)} />}</Loaded>
  );
}

function Files({ overview, selection }: { overview: MonthOverview; selection: MonthSelection }): ReactNode {
  const t = useMonthText();
  const navigator = useNavigator();
  const managesPayroll = useCan("payroll.manage");
  const fixGap = useFixGap();
  const selectionText = useSelectionText(selection);
  const { month, usualFile, hasVouchers, mayKeepCodes } = overview;

  const files = useFiles().filter(({ format }) => format !== "vouchers" || hasVouchers);
  const [pressed, choose] = useState(usualFile);
  // A layout may have been renamed or deleted since it was pressed.
  const chosen = files.find((file) => isSameFile(file, pressed)) ?? usualFile;
  const gaps = usePagedQuery(GAPS, { selection, ...choiceOf(chosen) });
  const firstGap = gaps.data?.[0];

  function fixOf(gap: ResultOf<typeof GAP>): (() => void) | undefined {
    const isPersonalDetail = gap.kind === "codiceFiscale" || gap.kind === "certificate";
    if (isPersonalDetail) return managesPayroll ? () => fixGap(gap) : undefined;
    return mayKeepCodes ? () => navigator.open("payrollCodes", { month }) : undefined;
  }

  const fixFirst = firstGap && fixOf(firstGap);
  const askHr = overview.state === "open" ? "gapsForHr" : "gapsForHrClosed";
  return (
    <Screen
      scroll={false}
      footer={
        <>
          {firstGap && (
            <Banner
              tone="bad"
              title={`${firstGap.name} · ${firstGap.what}`}
              message={t(fixFirst ? "gapsToFix" : askHr)}
              action={fixFirst && { label: t("fix"), onPress: fixFirst }}
            />
          )}
          <Actions>
            <DownloadButton
              label={t("download")}
              selection={selection}
              file={chosen}
              disabled={firstGap !== undefined}
            />
          </Actions>
        </>
      }
    >
      <List
        query={gaps}
        header={
          <FilePicker title={selectionText} overview={overview} files={files} chosen={chosen} onChoose={choose} />
        }
        empty={{ icon: CircleCheck, title: t("noGaps") }}
        keyOf={({ personId, what }) => `${personId} ${what}`}
        groupOf={() => ({ key: "gaps", title: t("gaps") })}
        row={(gap) => ({ title: gap.name, subtitle: gap.what, onPress: fixOf(gap) })}
      />
    </Screen>
  );
}
