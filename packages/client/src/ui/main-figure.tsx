import type { ReactNode } from "react";
import { Stack } from "./layout/stack.tsx";
import { Text } from "./text.tsx";

/** A screen's one large figure, under what it stands for. */
export function MainFigure({ label, value }: { label: string; value: string | undefined }): ReactNode {
  return (
    <Stack gap="none">
      <Text variant="label" colour="muted">
        {label}
      </Text>
      {value !== undefined && <Text variant="figure">{value}</Text>}
    </Stack>
  );
}
