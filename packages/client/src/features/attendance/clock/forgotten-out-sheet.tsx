import { forgottenOutFault, instantOfOut, plannedOutTime, type ForgottenOut } from "@hr/rules/attendance/forgotten-out";
import { dateAtOffset, minutesBetween, timeAtOffset } from "@hr/rules/calendar/instants";
import { Refusal } from "@hr/rules/refusals/refusal";
import { useState, type ReactNode } from "react";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Button } from "../../../ui/button.tsx";
import { MomentField } from "../../../ui/fields/moment-field.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Text } from "../../../ui/text.tsx";
import { useClockText } from "./text.ts";

interface Props {
  forgotten: ForgottenOut;
  onClockIn: (forgottenOutAt: Date) => Promise<void>;
  onLeaveNow: () => Promise<void>;
  onClose: () => void;
}

export function ForgottenOutSheet({ forgotten, onClockIn, onLeaveNow, onClose }: Props): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const failureText = useFailureText();
  const [time, setTime] = useState(() => plannedOutTime(forgotten));
  const [error, setError] = useState<string>();
  const { entry } = forgotten;
  const outAt = time === "" ? undefined : instantOfOut(forgotten, time);
  const dayOf = (at: Date): string => format.date(dateAtOffset(at, entry.offsetMinutes), "longDay");

  function change(typed: string): void {
    setTime(typed);
    setError(undefined);
  }

  async function clockIn(): Promise<void> {
    if (!outAt) return setError(failureText(new Refusal("REQUIRED")));
    const fault = forgottenOutFault(entry, outAt, new Date());
    if (fault) return setError(failureText(fault));

    await onClockIn(outAt);
    onClose();
  }

  async function leaveNow(): Promise<void> {
    await onLeaveNow();
    onClose();
  }

  const footer = (
    <Actions>
      <Button kind="secondary" label={t("leavingNow")} onPress={leaveNow} />
      <Button label={t("sendAndClockIn")} onPress={clockIn} />
    </Actions>
  );

  return (
    <Sheet title={t("forgotTitle")} footer={footer} onClose={onClose}>
      <Text colour="muted">
        {t("forgotMessage", { day: dayOf(entry.at), time: timeAtOffset(entry.at, entry.offsetMinutes) })}
      </Text>
      <MomentField
        mode="time"
        label={t("leftAt")}
        hint={outAt && t("afterIn", { day: dayOf(outAt), duration: format.duration(minutesBetween(entry.at, outAt)) })}
        error={error}
        value={time}
        onChange={change}
      />
    </Sheet>
  );
}
