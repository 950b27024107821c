import type { PunchKind } from "@hr/rules/attendance/punch";
import { timeAtOffset } from "@hr/rules/calendar/instants";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactNode } from "react";
import { Button, type ButtonProps } from "../../../ui/button.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { PUNCH_ICONS } from "../punch-row.tsx";
import { ForgottenOutSheet } from "./forgotten-out-sheet.tsx";
import { useClockText } from "./text.ts";
import type { Clock } from "./use-clock.ts";
import { usePunch } from "./use-punch.ts";

/** The expected punch as the large button, and the other below it. `compact` keeps the first alone, at usual size. */
export function PunchButtons({ clock, compact }: { clock: Clock; compact?: boolean }): ReactNode {
  const t = useClockText();
  const { punch, clockInAfter, justMade } = usePunch(clock);
  const [asking, setAsking] = useState(false);
  const { expected, phase, forgotten } = clock;
  const other = expected === "in" ? "out" : "in";

  async function tap(kind: PunchKind): Promise<void> {
    if (forgotten) setAsking(true);
    else await punch(kind);
  }

  // The button confirms a punch before it offers the next, so the second half of a double tap does nothing.
  const face: Omit<ButtonProps, "onPress"> = justMade
    ? {
        icon: Check,
        label: t(`punched_${justMade.kind}`, { time: timeAtOffset(justMade.at, justMade.offsetMinutes) }),
        disabled: true,
      }
    : {
        icon: PUNCH_ICONS[expected],
        label: t(`clock_${expected}`),
        kind: phase === "complete" ? "secondary" : "primary",
      };

  return (
    <Stack gap="xs">
      <Button large={!compact} {...face} onPress={() => tap(expected)} />
      {!compact && <Button kind="plain" label={t(`clock_${other}`)} onPress={() => tap(other)} />}
      {asking && forgotten && (
        <ForgottenOutSheet
          forgotten={forgotten}
          onClockIn={clockInAfter}
          onLeaveNow={() => punch("out")}
          onClose={() => setAsking(false)}
        />
      )}
    </Stack>
  );
}
