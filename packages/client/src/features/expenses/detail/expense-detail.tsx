import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { ReceiptThumbnails } from "../../receipts/thumbnails.tsx";
import { AmendButton, useMayAmend } from "../amendments/amend-button.tsx";
import { Amendments } from "../amendments/amendments.tsx";
import { VoidButton } from "../amendments/void-button.tsx";
import { ChargeRow, OfferedCharge } from "../charge-row.tsx";
import type { Expense } from "../expense.ts";
import { useExpenseText } from "../text.ts";
import { OverriddenRate, Warnings } from "../warnings.tsx";
import { ExpenseHeading } from "./expense-heading.tsx";
import { Facts } from "./facts.tsx";

export function ExpenseDetail({ expense }: { expense: Expense }): ReactNode {
  const t = useExpenseText();
  const navigator = useNavigator();
  const mayAmend = useMayAmend(expense);
  const seesCharges = useAccessTo(expense).permissions.includes("payments.view");
  const { reportId, receipts, charge, offeredChargeId } = expense;
  const openCharge = (id: string): void => navigator.open("cardCharge", { id });

  return (
    <Screen
      footer={
        mayAmend && (
          <Actions>
            <VoidButton expense={expense} />
            <AmendButton expense={expense} kind="primary" />
          </Actions>
        )
      }
    >
      <ExpenseHeading expense={expense} />
      <Warnings warnings={expense.warnings} />
      <OverriddenRate expense={expense} />
      {seesCharges && offeredChargeId ? <OfferedCharge onPress={() => openCharge(offeredChargeId)} /> : null}
      {charge && <ChargeRow expense={expense} onPress={seesCharges ? () => openCharge(charge.id) : undefined} />}
      {receipts.length > 0 && (
        <Section padded title={t("receipts")}>
          <ReceiptThumbnails receipts={receipts} />
        </Section>
      )}
      <Amendments expense={expense} />
      <Facts expense={expense} />
      {reportId ? (
        <Section>
          <Row
            icon={FileText}
            title={t("openReport")}
            onPress={() => navigator.open("expenseReport", { id: reportId })}
          />
        </Section>
      ) : null}
    </Screen>
  );
}
