import { smartWorkingDaysLeft, type SmartWorkingBalance } from "@hr/rules/attendance/smart-working";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useFailureText } from "../../refusals/use-failure-text.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { SwitchField } from "../../ui/fields/switch-field.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { useAttendanceText } from "./text.ts";

const DECLARE = graphql(`
  mutation DeclareSmartWorking($memberId: Id, $date: Date!, $declared: Boolean!) {
    declareSmartWorking(memberId: $memberId, date: $date, declared: $declared)
  }
`);

interface Props {
  memberId?: string;
  date: CalendarDate;
  isWorkDue: boolean;
  declared: boolean;
  /** It was declared late, and waits for approval. */
  waiting: boolean;
  /** It was switched off after the day had passed, and that waits for approval. */
  takingBack?: boolean;
  balance: SmartWorkingBalance;
}

export function SmartWorkingSwitch({
  memberId,
  date,
  isWorkDue,
  declared,
  waiting,
  takingBack,
  balance,
}: Props): ReactNode {
  const t = useAttendanceText();
  const failureText = useFailureText();
  const { smartWorkingEnabled } = useWorkplace().flags;
  const declare = useApiMutation(DECLARE);
  const [failure, setFailure] = useState<string>();

  // The switch moves at once, and follows the loaded day again as soon as that agrees.
  const [wanted, setWanted] = useState<boolean | null>(null);
  const isOn = (declared && !takingBack) || waiting;
  if (wanted === isOn) setWanted(null);

  function change(value: boolean): void {
    setWanted(value);
    setFailure(undefined);
    declare({ memberId, date, declared: value }).catch((error: unknown) => {
      setWanted(null);
      setFailure(failureText(error));
    });
  }

  function hint(): string {
    if (waiting) return t("takeBackHint");
    if (takingBack) return t("keepHint");
    return t("daysLeft", { count: smartWorkingDaysLeft(balance), month: balance.month });
  }

  if (!smartWorkingEnabled || (!isWorkDue && !isOn)) return null;
  return (
    <Section padded>
      <SwitchField label={t("smartWorking")} hint={hint()} error={failure} value={wanted ?? isOn} onChange={change} />
    </Section>
  );
}
