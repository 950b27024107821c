import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCan } from "../../../session/use-access.ts";
import { Icon } from "../../../ui/icon.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { ProgressBar } from "../../../ui/progress-bar.tsx";
import { Row } from "../../../ui/row.tsx";
import { TapArea } from "../../../ui/tap-area.tsx";
import { Text } from "../../../ui/text.tsx";
import { space, themedStyles } from "../../../ui/theme.ts";
import { useLeaveFormat } from "../use-leave-format.ts";
import { useBalancesText } from "./text.ts";
import { BALANCE_PARTS, type LeaveBalance } from "./use-balances.ts";

/** The first balance as the large figure, and the others as rows. Each opens its ledger. */
export function BalanceSummary({ memberId, balances }: { memberId: string; balances: LeaveBalance[] }): ReactNode {
  const styles = useStyles();
  const format = useLeaveFormat();
  const navigator = useNavigator();
  const remarksOn = useRemarks();
  // HR needs the empty ledgers too, to give someone an allowance of their own.
  const managesLeave = useCan("leave.manage");
  const [main, ...others] = managesLeave ? balances : balances.filter(isInUse);
  if (!main) return null;

  function openLedger({ categoryId }: LeaveBalance): void {
    navigator.open("leaveLedger", { memberId, categoryId });
  }

  return (
    <Section>
      <TapArea style={styles.main} activeStyle={styles.pressed} onPress={() => openLedger(main)}>
        <Inline justify="space-between">
          <Text>{main.categoryName}</Text>
          <Icon icon={ChevronRight} size={16} />
        </Inline>
        <BalanceFigure balance={main} />
      </TapArea>
      {others.map((balance) => (
        <Row
          key={balance.categoryId}
          title={balance.categoryName}
          subtitle={remarksOn(balance).join(" · ")}
          value={format.amount(balance.left, balance.unit)}
          onPress={() => openLedger(balance)}
        />
      ))}
    </Section>
  );
}

export function isInUse(balance: LeaveBalance): boolean {
  return balance.forecast !== 0 || balance.nextExpiry !== null || BALANCE_PARTS.some((part) => balance[part] !== 0);
}

export function BalanceFigure({ balance }: { balance: LeaveBalance }): ReactNode {
  const t = useBalancesText();
  const format = useLeaveFormat();
  const remarksOn = useRemarks();
  const { left, taken, pending, unit } = balance;
  const total = left - taken - pending;
  return (
    <Stack gap="s">
      <Stack gap="none">
        <Text variant="figure" colour={left < 0 ? "bad" : "ink"}>
          {format.amount(left, unit)}
        </Text>
        <Text variant="small" colour="muted">
          {[t("leftOf", { total: format.amount(total, unit) }), ...remarksOn(balance)].join(" · ")}
        </Text>
      </Stack>
      <ProgressBar label={t("left")} share={total > 0 ? left / total : 0} />
    </Stack>
  );
}

function useRemarks(): (balance: LeaveBalance) => string[] {
  const t = useBalancesText();
  const format = useLeaveFormat();
  return ({ left, forecast, pending, nextExpiry, unit }) => [
    ...(left < 0 && forecast >= 0 ? [t("coveredLater")] : []),
    ...(pending === 0 ? [] : [t("someWaiting", { amount: format.amount(-pending, unit) })]),
    ...(nextExpiry ? [t("expiring", { amount: format.amount(nextExpiry.amount, unit), date: nextExpiry.date })] : []),
  ];
}

const useStyles = themedStyles((colours) => ({
  main: { padding: space.l, gap: space.xs },
  pressed: { backgroundColor: colours.accentSoft },
}));
