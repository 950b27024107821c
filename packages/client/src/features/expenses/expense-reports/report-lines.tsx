import { amendmentsInForce, waitingRaiseOf } from "@hr/rules/expenses/amendments";
import { totalsOf } from "@hr/rules/expenses/price";
import { obstacleOf, warningsOf, type Yardstick } from "@hr/rules/expenses/review";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Banner } from "../../../ui/banner.tsx";
import { Row } from "../../../ui/row.tsx";
import { Section } from "../../../ui/section.tsx";
import { Inline, Stack } from "../../../ui/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { space } from "../../../ui/theme.ts";
import { ReceiptThumbnails } from "../../receipts/thumbnails.tsx";
import { AmendButton, useMayAmend } from "../amendments/amend-button.tsx";
import { WaitingRaise } from "../amendments/waiting-raise.tsx";
import type { Expense } from "../expense.ts";
import { useExpenseText } from "../text.ts";
import { useExpenseSummary } from "../use-expense-summary.ts";
import { OverriddenRate, Warnings } from "../warnings.tsx";
import { useReportText } from "./text.ts";
import type { Report } from "./use-report.ts";

/** With a yardstick the lines are checked as they stand now. Without one they show the warnings of their submission. */
export function ReportLines({ report: { lines }, yardstick }: { report: Report; yardstick?: Yardstick }): ReactNode {
  const t = useReportText();
  const money = useAccountingMoney();
  const { total, due } = totalsOf(lines);

  return (
    <>
      <Section title={t("count", { count: lines.length })}>
        {lines.map((line) => (
          <ReportLine key={line.id} line={line} yardstick={yardstick} />
        ))}
      </Section>
      <Section footnote={lines.some(({ trip }) => trip) ? t("advanceHint") : undefined}>
        {due !== total && <Row title={t("total")} value={money.format(total)} />}
        {due !== total && <Row title={t("prepaid")} value={money.format(due - total)} />}
        <Row title={t("due")} value={money.format(due)} />
      </Section>
    </>
  );
}

function ReportLine({ line, yardstick }: { line: Expense; yardstick: Yardstick | undefined }): ReactNode {
  const navigator = useNavigator();
  const summary = useExpenseSummary()(line);
  const booking = [line.project?.name, line.trip?.name].filter(Boolean).join(" · ");

  return (
    <>
      <Row
        {...summary}
        subtitle={[summary.subtitle, booking].filter(Boolean).join("\n")}
        onPress={() => navigator.open("expense", { id: line.id })}
      />
      <Evidence line={line} />
      <Checks line={line} yardstick={yardstick} />
    </>
  );
}

/** The receipts, and beside them the note and what sets the expense apart. */
function Evidence({ line }: { line: Expense }): ReactNode {
  const t = useReportText();
  const words = useExpenseText();
  const mayAmend = useMayAmend(line);
  const { note, customer, category, receipts } = line;
  const badges = [
    line.prepaid && t("prepaidBadge"),
    line.rechargeable && customer && t("rechargeBadge", { name: customer.name }),
    amendmentsInForce(line).length > 0 && words("amended"),
    category?.kind === "purchase" && !line.setByTrip && receipts.length === 0 && words("noReceipt"),
  ].filter((label) => typeof label === "string");
  if (receipts.length === 0 && !note && badges.length === 0 && !mayAmend) return null;

  return (
    <View style={styles.remarks}>
      <Inline gap="m">
        {receipts.length > 0 && (
          <View style={styles.receipts}>
            <ReceiptThumbnails receipts={receipts} />
          </View>
        )}
        <Stack gap="xs" grow>
          {note ? <Text variant="small">{note}</Text> : null}
          <Inline gap="xs" wrap>
            {badges.map((label) => (
              <Badge key={label} label={label} />
            ))}
            {mayAmend && (
              <View style={styles.amend}>
                <AmendButton expense={line} kind="plain" />
              </View>
            )}
          </Inline>
        </Stack>
      </Inline>
    </View>
  );
}

function Checks({ line, yardstick }: { line: Expense; yardstick: Yardstick | undefined }): ReactNode {
  const failureText = useFailureText();
  const warnings = yardstick ? warningsOf(line, yardstick) : line.warnings;
  const obstacle = yardstick && obstacleOf(line, yardstick);
  const raise = waitingRaiseOf(line);
  if (warnings.length === 0 && line.rateOverride === null && !obstacle && !raise) return null;

  return (
    <View style={styles.remarks}>
      {raise && <WaitingRaise raise={raise} />}
      <Warnings warnings={warnings} />
      <OverriddenRate expense={line} />
      {obstacle && <Banner tone="bad" message={failureText(obstacle)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  remarks: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.m },
  receipts: { maxWidth: "50%" },
  amend: { marginLeft: "auto" },
});
