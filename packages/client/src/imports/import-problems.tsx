import type { ImportLayout } from "@hr/rules/imports/layout";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ReactNode } from "react";
import { refusalDetails } from "../api/refusal-details.ts";
import { useFailureText } from "../refusals/use-failure-text.ts";
import { useLocale } from "../text/locale.ts";
import { Banner } from "../ui/banner.tsx";
import { Section } from "../ui/layout/section.tsx";
import { Row } from "../ui/row.tsx";
import type { ImportReport } from "./report.ts";
import { useImportText } from "./text.ts";

export function ImportProblems({ layout, report }: { layout: ImportLayout; report: ImportReport }): ReactNode {
  const t = useImportText();
  const failureText = useFailureText();
  const { language } = useLocale();
  const rest = report.problemCount - report.problems.length;

  function explain({ column, cell, code, values }: ImportReport["problems"][number]): string {
    const details = refusalDetails.parse({ code, values: JSON.parse(values) });
    const reason = failureText(Refusal.from(details));
    const heading = layout.columns.find(({ key }) => key === column)?.heading[language];
    if (!heading) return reason;
    return cell ? `${heading} “${cell}”: ${reason}` : `${heading}: ${reason}`;
  }

  return (
    <>
      <Banner tone="bad" title={t("problems", { count: report.problemCount })} message={t("problemsHint")} />
      <Section footnote={rest > 0 ? t("more", { rest }) : undefined}>
        {report.problems.map((problem, index) => (
          <Row key={index} title={t("place", { row: problem.row, line: problem.line })} subtitle={explain(problem)} />
        ))}
      </Section>
    </>
  );
}
