import { mentionsRates } from "@hr/rules/recharge/hours-price";
import { STATEMENT_FORMATS, type StatementFormat } from "@hr/rules/recharge/statement";
import type { ReactNode } from "react";
import { Header } from "../../navigation/header.tsx";
import { useCan } from "../../session/use-access.ts";
import { useFormat } from "../../text/use-format.ts";
import { Badge } from "../../ui/badge.tsx";
import { Banner } from "../../ui/banner.tsx";
import { ExportButton } from "../../ui/export-button.tsx";
import { Inline } from "../../ui/layout/stack.tsx";
import { StatementHours, type StatementHoursProps } from "./statement-hours.tsx";
import { StatementTotal } from "./statement-total.tsx";
import { useRechargeText } from "./text.ts";

interface Props extends StatementHoursProps {
  startExport: (format: StatementFormat) => Promise<{ id: string }>;
}

export function StatementSummary({ statement, linesOf, startExport }: Props): ReactNode {
  const t = useRechargeText();
  const { moment, period } = useFormat();
  const bills = useCan("recharge.bill");
  const { customerName, invoiceReference, undo } = statement;
  const wholeCaption = mentionsRates(statement) ? "unbilled" : "toRecharge";
  const draftCaption = t(bills ? wholeCaption : "teamsPart");

  return (
    <>
      <Header title={customerName} />
      <StatementTotal statement={statement} caption={invoiceReference === null ? draftCaption : period(statement)}>
        {invoiceReference !== null && (
          <Badge tone={undo ? "muted" : "good"} label={t("invoice", { reference: invoiceReference })} />
        )}
      </StatementTotal>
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
      <StatementHours statement={statement} linesOf={linesOf} />
    </>
  );
}
