import { useState, type ReactNode } from "react";
import { Header } from "../../../navigation/header.tsx";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { Button } from "../../../ui/button.tsx";
import { YearStepper } from "../../../ui/fields/stepper.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { AdjustmentSheet } from "./adjustment-sheet.tsx";
import { AllowanceSheet } from "./allowance-sheet.tsx";
import { BalanceFigure } from "./balance-summary.tsx";
import { BalanceParts, Forecast, LedgerLines } from "./ledger-sections.tsx";
import { useBalancesText } from "./text.ts";
import { useLedger } from "./use-ledger.ts";

export default function LedgerScreen({ memberId, categoryId }: { memberId: string; categoryId: string }): ReactNode {
  const t = useBalancesText();
  const { member } = useWorkplace();
  const { permissions } = useAccessTo({ memberId });
  const [year, setYear] = useState<number | null>(null);
  const [sheet, setSheet] = useState<"allowance" | "adjustment" | null>(null);
  const query = useLedger({ memberId, categoryId, year });

  const hrActions = (
    <Actions>
      <Button kind="secondary" label={t("setAllowance")} onPress={() => setSheet("allowance")} />
      <Button label={t("adjust")} onPress={() => setSheet("adjustment")} />
    </Actions>
  );

  return (
    <Screen footer={permissions.includes("leave.manage") && query.data && hrActions}>
      <Loaded query={query}>
        {({ ledger }) => (
          <>
            <Header title={ledger.balance.categoryName} />
            <YearStepper year={ledger.year} onChange={(next) => setYear(Math.max(next, ledger.firstYear))} />
            <Section padded title={memberId === member.id ? undefined : ledger.memberName}>
              <BalanceFigure balance={ledger.balance} />
              <BalanceParts balance={ledger.balance} />
            </Section>
            <LedgerLines ledger={ledger} />
            <Forecast ledger={ledger} />
            {sheet === "allowance" && (
              <AllowanceSheet memberId={memberId} ledger={ledger} onClose={() => setSheet(null)} />
            )}
            {sheet === "adjustment" && (
              <AdjustmentSheet memberId={memberId} ledger={ledger} onClose={() => setSheet(null)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
