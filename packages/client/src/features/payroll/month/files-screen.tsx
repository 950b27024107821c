import { can } from "@hr/rules/accounts/access";
import { PAYROLL_FORMATS, type PayrollFormat } from "@hr/rules/payroll/inputs";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import type { SelectionParams } from "../../../navigation/screen-params.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Banner } from "../../../ui/banner.tsx";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { List } from "../../../ui/list.tsx";
import { GAP, useFixGap } from "../use-fix-gap.ts";
import { DownloadButton } from "./download-button.tsx";
import { selectionOf, useSelectionText } from "./selection.ts";
import { useMonthText } from "./text.ts";

const GAPS = graphql(
  `
    query PayrollGaps($selection: MonthSelection!, $page: PageInput) {
      page: payrollGaps(selection: $selection, page: $page) {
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
  const t = useMonthText();
  const { member, flags } = useWorkplace();
  const fixGap = useFixGap();
  const selection = selectionOf(params);
  const selectionText = useSelectionText(selection);
  const gaps = usePagedQuery(GAPS, { selection });
  const [chosen, choose] = useState<PayrollFormat>("workbook");

  const formats = PAYROLL_FORMATS.filter((format) => format !== "vouchers" || flags.mealVouchersEnabled);
  const hasGaps = Boolean(gaps.data?.length);
  const blocked = hasGaps && chosen === "zucchetti";

  return (
    <Screen
      scroll={false}
      footer={
        <Actions>
          <DownloadButton label={t("download")} selection={selection} format={chosen} disabled={blocked} />
        </Actions>
      }
    >
      <List
        query={gaps}
        header={
          <>
            <Section title={selectionText}>
              {formats.map((format) => (
                <ChoiceRow
                  key={format}
                  role="radio"
                  title={t(format)}
                  subtitle={t(`${format}Hint`)}
                  checked={format === chosen}
                  onPress={() => choose(format)}
                />
              ))}
            </Section>
            {blocked && <Banner tone="bad" message={t(selection.version ? "gapsBlockClosed" : "gapsBlock")} />}
            {hasGaps && !blocked && <Banner tone="muted" message={t("gapsAllowed")} />}
          </>
        }
        empty={{ icon: CircleCheck, title: t("noGaps") }}
        keyOf={({ personId, what }) => `${personId} ${what}`}
        groupOf={() => ({ key: "gaps", title: t("gaps") })}
        row={(gap) => ({
          title: gap.name,
          subtitle: gap.what,
          onPress: can(member, "payroll.manage") ? () => fixGap(gap) : undefined,
        })}
      />
    </Screen>
  );
}
