import { STATEMENT_FORMATS, type StatementFormat } from "@hr/rules/recharge/statement";
import type { ReactNode } from "react";
import { Header } from "../../navigation/header.tsx";
import { useCan } from "../../session/use-access.ts";
import { useFormat } from "../../text/use-format.ts";
import { Badge } from "../../ui/badge.tsx";
import { Banner } from "../../ui/banner.tsx";
import { ExportButton } from "../../ui/export-button.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Inline } from "../../ui/layout/stack.tsx";
import { Row } from "../../ui/row.tsx";
import { TotalHeading } from "../reimbursements/total-heading.tsx";
import type { Statement } from "./statement.ts";
import { useRechargeText } from "./text.ts";

interface Props {
  statement: Statement;
  startExport: (format: StatementFormat) => Promise<{ id: string }>;
}

export function StatementSummary({ statement, startExport }: Props): ReactNode {
  const t = useRechargeText();
  const { duration, moment, period } = useFormat();
  const bills = useCan("recharge.bill");
  const { customerName, total, invoiceReference, undo, hours } = statement;
  const draftCaption = t(bills ? "toRecharge" : "teamsPart");

  return (
    <>
      <Header title={customerName} />
      <TotalHeading total={total} caption={invoiceReference === null ? draftCaption : period(statement)}>
        {invoiceReference !== null && (
          <Badge tone={undo ? "muted" : "good"} label={t("invoice", { reference: invoiceReference })} />
        )}
      </TotalHeading>
      {undo && (
        <Banner
          tone="warning"
          title={t("undoneBy", { name: undo.byName, moment: moment(undo.at) })}
          message={undo.reason}
        />
      )}
      {bills && !undo && (
        <Inline wrap justify="center">
          {STATEMENT_FORMATS.map((format) => (
            <ExportButton
              key={format}
              kind="secondary"
              label={t(format)}
              start={async () => (await startExport(format)).id}
            />
          ))}
        </Inline>
      )}
      {hours.length > 0 && (
        <Section title={t("hours")}>
          {hours.map(({ projectCode, projectName, minutes, earlierMinutes }) => (
            <Row
              key={projectCode}
              title={projectName}
              subtitle={earlierMinutes === 0 ? null : t("earlierHours", { hours: duration(earlierMinutes) })}
              value={duration(minutes)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
