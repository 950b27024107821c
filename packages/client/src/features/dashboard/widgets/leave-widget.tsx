import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { BalanceFigure, isInUse } from "../../leave/balances/balance-summary.tsx";
import { useLeaveText } from "../../leave/text.ts";
import { useLeaveFormat } from "../../leave/use-leave-format.ts";
import { useWidgetText } from "./text.ts";
import { Lines, NotLoaded, Start, type WidgetProps } from "./widget-parts.tsx";

export function LeaveWidget({ dashboard }: WidgetProps): ReactNode {
  const t = useWidgetText();
  const leave = useLeaveText();
  const format = useLeaveFormat();
  const navigator = useNavigator();
  const memberId = useWorkplace().member.id;
  if (!dashboard?.balances) return <NotLoaded />;

  const [main, ...others] = dashboard.balances.filter(isInUse);
  if (!main) {
    return (
      <Start
        message={t("noBalance")}
        label={leave("request")}
        onPress={() => navigator.open("newLeave", { memberId })}
      />
    );
  }
  return (
    <>
      <Stack gap="none">
        <Text colour="muted">{main.categoryName}</Text>
        <BalanceFigure balance={main} />
      </Stack>
      <Lines
        lines={others.map(({ categoryName, left, unit }) => ({
          label: categoryName,
          value: format.amount(left, unit),
        }))}
      />
    </>
  );
}
