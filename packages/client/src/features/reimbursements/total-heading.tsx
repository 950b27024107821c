import type { MinorUnits } from "@hr/rules/money/currency";
import type { ReactNode } from "react";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { Inline, Stack } from "../../ui/layout/stack.tsx";
import { useToolbarStyle } from "../../ui/layout/toolbar.tsx";
import { Text } from "../../ui/text.tsx";

interface Props {
  total: MinorUnits;
  caption: string;
  /** Under the caption: a badge. */
  children?: ReactNode;
}

export function TotalHeading({ total, caption, children }: Props): ReactNode {
  const money = useAccountingMoney();
  if (useToolbarStyle()) {
    return (
      <Inline>
        <Text variant="title">{money.format(total)}</Text>
        <Text variant="small" colour="muted">
          {caption}
        </Text>
        {children}
      </Inline>
    );
  }
  return (
    <Stack gap="xs" align="center">
      <Text variant="figure">{money.format(total)}</Text>
      <Text colour="muted" align="center">
        {caption}
      </Text>
      {children}
    </Stack>
  );
}
