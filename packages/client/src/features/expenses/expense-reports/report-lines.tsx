import { amendmentsInForce, waitingIncreaseOf } from "@hr/rules/expenses/amendments";
import { totalPaidBy, totalsOf } from "@hr/rules/expenses/price";
import { blockerOf, warningsOf, type PolicyFacts } from "@hr/rules/expenses/review";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import type { SentBack } from "../../../slots.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { useKeys } from "../../../ui/keys.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { space } from "../../../ui/theme.ts";
import { ReceiptThumbnails } from "../../receipts/thumbnails.tsx";
import { AmendButton, useMayAmend } from "../amendments/amend-button.tsx";
import { useAmendmentText } from "../amendments/text.ts";
import { Changes } from "../detail/facts.tsx";
import type { Expense } from "../expense.ts";
import { ReceiptReview } from "../review/receipt-review.tsx";
import { SendBackBox } from "../review/send-back-box.tsx";
import { useReviewText } from "../review/text.ts";
import { useExpenseText } from "../text.ts";
import { useExpenseSummary } from "../use-expense-summary.ts";
import { useSplitText } from "../use-split-text.ts";
import { OverriddenRate, Warnings } from "../warnings.tsx";
import { useReportText } from "./text.ts";
import type { Report } from "./use-report.ts";

/** With a policyFacts the lines are checked as they stand now. Without one they show the warnings of their submission. */
export function ReportLines({
  report: { lines },
  policyFacts,
  sentBack,
}: {
  report: Report;
  policyFacts?: PolicyFacts;
  sentBack?: SentBack;
}): ReactNode {
  const t = useReportText();
  const reviewText = useReviewText();
  const money = useAccountingMoney();
  const [review, setReview] = useState<{ startId: string | null } | null>(null);
  const { total, due } = totalsOf(lines);
  const [onCard, prepaid] = [totalPaidBy("companyCard", lines), totalPaidBy("prepaid", lines)];

  const hasReceipts = lines.some(({ receipts }) => receipts.length > 0);
  const startReview = (): void => setReview({ startId: null });
  useKeys({ ArrowRight: startReview });

  return (
    <>
      {review && <ReceiptReview {...review} lines={lines} sentBack={sentBack} onClose={() => setReview(null)} />}
      <Section
        title={t("count", { count: lines.length })}
        aside={hasReceipts && <Button kind="plain" label={reviewText("check")} onPress={startReview} />}
      >
        {lines.map((line) => (
          <ReportLine
            key={line.id}
            line={line}
            policyFacts={policyFacts}
            sentBack={sentBack}
            onOpenReceipt={({ id }) => setReview({ startId: id })}
          />
        ))}
      </Section>
      <Section footnote={lines.some(({ trip }) => trip) ? t("advanceHint") : undefined}>
        {due !== total && <Row title={t("total")} value={money.format(total)} />}
        {onCard !== 0 && <Row title={t("companyCard")} value={money.format(-onCard)} />}
        {prepaid !== 0 && <Row title={t("prepaid")} value={money.format(-prepaid)} />}
        <Row title={t("due")} value={money.format(due)} />
      </Section>
    </>
  );
}

interface LineProps {
  line: Expense;
  policyFacts: PolicyFacts | undefined;
  sentBack: SentBack | undefined;
  onOpenReceipt: (receipt: { id: string }) => void;
}

function ReportLine(props: LineProps): ReactNode {
  const { line, policyFacts } = props;
  const navigator = useNavigator();
  const summary = useExpenseSummary({ withYear: true })(line);
  const split = useSplitText(line);
  const booking = [line.project?.name, line.trip?.name].filter(Boolean).join(" · ");

  return (
    <>
      <Row
        {...summary}
        subtitle={[summary.subtitle, booking, split].filter(Boolean).join("\n")}
        onPress={() => navigator.open("expense", { id: line.id })}
      />
      <Evidence {...props} />
      <Checks line={line} policyFacts={policyFacts} />
    </>
  );
}

/** The receipts, and beside them the note and what sets the expense apart. */
function Evidence({ line, sentBack, onOpenReceipt }: LineProps): ReactNode {
  const t = useReportText();
  const words = useExpenseText();
  const mayAmend = useMayAmend(line);
  const { note, customer, category, receipts } = line;
  const badges = [
    line.paidBy !== "employee" && words(line.paidBy),
    line.rechargeable && customer && t("rechargeBadge", { name: customer.name }),
    amendmentsInForce(line).length > 0 && words(line.voided ? "voided" : "amended"),
    category?.kind === "purchase" && !line.setByTrip && receipts.length === 0 && words("noReceipt"),
  ].filter((label) => typeof label === "string");
  if (receipts.length === 0 && !note && badges.length === 0 && !mayAmend && !sentBack) return null;

  return (
    <View style={styles.remarks}>
      <Inline gap="m">
        {receipts.length > 0 && (
          <View style={styles.receipts}>
            <ReceiptThumbnails receipts={receipts} onOpen={onOpenReceipt} />
          </View>
        )}
        <Stack gap="xs" grow>
          {note ? <Text variant="small">{note}</Text> : null}
          <Inline gap="xs" wrap>
            {badges.map((label) => (
              <Badge key={label} label={label} />
            ))}
            <View style={styles.actions}>
              {mayAmend && <AmendButton expense={line} kind="plain" />}
              {sentBack && <SendBackBox line={line} sentBack={sentBack} />}
            </View>
          </Inline>
        </Stack>
      </Inline>
    </View>
  );
}

function Checks({ line, policyFacts }: { line: Expense; policyFacts: PolicyFacts | undefined }): ReactNode {
  const failureText = useFailureText();
  const warnings = policyFacts ? warningsOf(line, policyFacts) : line.warnings;
  const blocker = policyFacts && blockerOf(line, policyFacts);
  const increase = waitingIncreaseOf(line);
  const undone = warnings.some(({ kind }) => kind === "amendmentUndone") && line.amendments.at(-1);
  if (warnings.length === 0 && line.rateOverride === null && !blocker && !increase) return null;

  return (
    <View style={styles.remarks}>
      {increase && <WaitingIncrease increase={increase} />}
      <Warnings warnings={warnings} />
      {undone && <Changes before={undone.after} after={line} />}
      <OverriddenRate expense={line} />
      {blocker && <Banner tone="bad" message={failureText(blocker)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  remarks: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.m },
  receipts: { maxWidth: "50%" },
  actions: { marginLeft: "auto", flexShrink: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
});

type Amendment = Expense["amendments"][number];

/** What an approver is asked to allow on a line that has been approved. */
function WaitingIncrease({ increase: { amendedByName, reason, before, after } }: { increase: Amendment }): ReactNode {
  const t = useAmendmentText();
  return (
    <>
      <Banner tone="warning" title={t("asksToIncrease", { name: amendedByName })} message={reason} />
      <Changes before={before} after={after} />
    </>
  );
}
