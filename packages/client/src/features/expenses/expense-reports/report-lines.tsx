import { totalsOf } from "@hr/rules/expenses/price";
import { obstacleOf, warningsOf, type Yardstick } from "@hr/rules/expenses/review";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Banner } from "../../../ui/banner.tsx";
import { Row } from "../../../ui/row.tsx";
import { Section } from "../../../ui/section.tsx";
import { Inline, Stack } from "../../../ui/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { space } from "../../../ui/theme.ts";
import { ReceiptThumbnails } from "../../receipts/thumbnails.tsx";
import { AmendButton, useMayAmend } from "../amendments/amend-button.tsx";
import type { Expense } from "../expense.ts";
import { useExpenseText } from "../text.ts";
import { useExpenseSummary } from "../use-expense-summary.ts";
import { OverriddenRate, Warnings } from "../warnings.tsx";
import { useReportText } from "./text.ts";
import type { Report } from "./use-report.ts";

/** With a yardstick the lines are checked as they stand now. Without one they show the warnings of their submission. */
export function ReportLines({ report: { lines }, yardstick }: { report: Report; yardstick?: Yardstick }): ReactNode {
  const t = useReportText();
  const format = useFormat();
  const { currency } = useWorkplace().organisation;
  const { total, due } = totalsOf(lines);

  return (
    <>
      <Section title={t("count", { count: lines.length })}>
        {lines.map((line) => (
          <ReportLine key={line.id} line={line} yardstick={yardstick} />
        ))}
      </Section>
      <Section>
        {due !== total && <Row title={t("total")} value={format.money(total, currency)} />}
        {due !== total && <Row title={t("prepaid")} value={format.money(due - total, currency)} />}
        <Row title={t("due")} value={format.money(due, currency)} />
      </Section>
    </>
  );
}

function ReportLine({ line, yardstick }: { line: Expense; yardstick: Yardstick | undefined }): ReactNode {
  const navigator = useNavigator();
  const failureText = useFailureText();
  const summary = useExpenseSummary()(line);
  const mayAmend = useMayAmend(line);
  const obstacle = yardstick && obstacleOf(line, yardstick);

  return (
    <>
      <Row {...summary} onPress={() => navigator.open("expense", { id: line.id })} />
      <View style={styles.remarks}>
        <Inline gap="m" align="flex-start">
          <LineDetails line={line} />
          <View style={styles.receipts}>
            <ReceiptThumbnails receipts={line.receipts} />
          </View>
        </Inline>
        <Warnings warnings={yardstick ? warningsOf(line, yardstick) : line.warnings} />
        <OverriddenRate expense={line} />
        {obstacle && <Banner tone="bad" message={failureText(obstacle)} />}
        {mayAmend && (
          <Inline>
            <AmendButton expense={line} kind="plain" />
          </Inline>
        )}
      </View>
    </>
  );
}

function LineDetails({ line }: { line: Expense }): ReactNode {
  const t = useReportText();
  const words = useExpenseText();
  const { note, project, trip, customer, category, receipts } = line;
  const booking = [project?.name, trip?.name].filter(Boolean).join(" · ");

  return (
    <Stack gap="xs" grow>
      {booking ? (
        <Text variant="small" colour="muted">
          {booking}
        </Text>
      ) : null}
      {note ? <Text variant="small">{note}</Text> : null}
      <Inline gap="xs" wrap>
        {line.prepaid && <Badge label={t("prepaidBadge")} />}
        {line.rechargeable && customer && <Badge label={t("rechargeBadge", { name: customer.name })} />}
        {line.amendments.length > 0 && <Badge tone="accent" label={words("amended")} />}
        {category?.kind === "purchase" && !line.setByTrip && receipts.length === 0 && (
          <Badge label={words("noReceipt")} />
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  remarks: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.m },
  receipts: { maxWidth: "50%" },
});
