import type { LeaveUnit } from "@hr/rules/leave/amounts";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { useLeaveFormat } from "../use-leave-format.ts";
import { useBalancesText } from "./text.ts";
import { BALANCE_PARTS, type LeaveBalance } from "./use-balances.ts";
import type { Ledger } from "./use-ledger.ts";

export function BalanceParts({ balance }: { balance: LeaveBalance }): ReactNode {
  const t = useBalancesText();
  const format = useLeaveFormat();
  return (
    <Stack gap="xs">
      {BALANCE_PARTS.filter((part) => balance[part] !== 0).map((part) => (
        <Inline key={part} justify="space-between">
          <Text variant="small" colour="muted">
            {t(part)}
          </Text>
          <Text variant="label">{format.change(balance[part], balance.unit)}</Text>
        </Inline>
      ))}
    </Stack>
  );
}

export function LedgerLines({ ledger }: { ledger: Ledger }): ReactNode {
  const t = useBalancesText();
  const format = useLeaveFormat();
  const { lines, balance, policy, usualAllowance, personalAllowance } = ledger;
  const allowance = personalAllowance ?? usualAllowance;
  const footnote = t(personalAllowance === null ? "usualAllowance" : "ownAllowance", {
    allowance: format.allowance({ ...policy, allowance }, balance.unit),
  });
  const counted = lines.filter(({ upcoming }) => !upcoming);
  return (
    <Section title={t("ledger")} footnote={allowance > 0 ? footnote : undefined}>
      {counted.length === 0 && <Row title={t("noLines")} />}
      {counted.map((line, position) => (
        <Line key={position} line={line} unit={balance.unit} />
      ))}
    </Section>
  );
}

export function Forecast({ ledger: { lines, balance, year } }: { ledger: Ledger }): ReactNode {
  const t = useBalancesText();
  const format = useLeaveFormat();
  const upcoming = lines.filter((line) => line.upcoming);
  return (
    <Section title={t("forecast")}>
      <Row
        title={t("atYearEnd", { year })}
        subtitle={t("forecastHint")}
        value={format.amount(balance.forecast, balance.unit)}
      />
      {upcoming.map((line, position) => (
        <Line key={position} line={line} unit={balance.unit} />
      ))}
    </Section>
  );
}

function Line({ line, unit }: { line: Ledger["lines"][number]; unit: LeaveUnit }): ReactNode {
  const t = useBalancesText();
  const { period } = useFormat();
  const format = useLeaveFormat();
  const navigator = useNavigator();
  const { kind, date, end, amount, reason, requestId } = line;
  return (
    <Row
      title={t(kind)}
      subtitle={[period({ start: date, end }), reason].filter(Boolean).join(" · ")}
      value={format.change(amount, unit)}
      onPress={requestId ? () => navigator.open("leaveRequest", { id: requestId }) : undefined}
    />
  );
}
