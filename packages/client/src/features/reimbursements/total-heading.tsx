import type { MinorUnits } from "@hr/rules/money/currency";
import type { ReactNode } from "react";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { Inline, Stack } from "../../ui/layout/stack.tsx";
import { useToolbarStyle } from "../../ui/layout/toolbar.tsx";
import { Text } from "../../ui/text.tsx";

interface Props {
  caption: string;
  /** Under the caption: a badge. */
  children?: ReactNode;
}

export function TotalHeading({ total, ...heading }: Props & { total: MinorUnits }): ReactNode {
  return <FigureHeading figure={useAccountingMoney().format(total)} {...heading} />;
}

export function FigureHeading({ figure, caption, children }: Props & { figure: string }): ReactNode {
  if (useToolbarStyle()) {
    return (
      <Inline>
        <Text variant="title">{figure}</Text>
        <Text variant="small" colour="muted">
          {caption}
        </Text>
        {children}
      </Inline>
    );
  }
  return (
    <Stack gap="xs" align="center">
      <Text variant="figure">{figure}</Text>
      <Text colour="muted" align="center">
        {caption}
      </Text>
      {children}
    </Stack>
  );
}
