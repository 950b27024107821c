import { COUNTING_PERIODS, EXTRA_TIME_POLICIES, PART_MONTH_RULES } from "@hr/rules/schedules/contract";
import type { ReactNode } from "react";
import { Fold } from "../../../forms/fold.tsx";
import type { Form } from "../../../forms/use-form.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useArea } from "../../../session/use-access.ts";
import { FieldNote } from "../../../ui/fields/field.tsx";
import type { LeaveCategory } from "./documents.ts";
import { useContractText } from "./text.ts";
import type { ContractValues } from "./use-contract-form.ts";

interface Props {
  form: Form<ContractValues>;
}

export const SMART_WORKING_RULES = [
  "creditsSmartWorking",
  "smartWorkingOnDaysOff",
  "lateSmartWorkingNeedsApproval",
] as const;
const FULL_TIME = ["fullTimeWeekMinutes", "fullTimeDayMinutes"] as const;
const LIMITS = ["dailyRestMinutes", "weeklyRestMinutes", "yearlyOvertimeMinutes", "averageWeekMinutes"] as const;

export function ExtraTimeFields({ form }: Props): ReactNode {
  const t = useContractText();
  const policies = EXTRA_TIME_POLICIES.map((value) => ({ value, label: t(value) }));
  const periods = COUNTING_PERIODS.map((value) => ({ value, label: t(value) }));

  return (
    <>
      <form.Field name="rules.extraTime">
        {(field) => <field.Select label={t("extraTime")} options={policies} />}
      </form.Field>
      <form.Field name="rules.countedBy">
        {(field) => <field.Segments label={t("countedBy")} hint={t("countedByHint")} options={periods} />}
      </form.Field>
    </>
  );
}

export function FullTimeFields({ form }: Props): ReactNode {
  const t = useContractText();
  const clocks = useArea("clocking");
  return (
    <>
      {FULL_TIME.map((name) => (
        <form.Field key={name} name={`rules.${name}`}>
          {(field) => <field.Duration label={t(name)} />}
        </form.Field>
      ))}
      {clocks && <FieldNote hint={t("fullTimeHint")} />}
    </>
  );
}

export function AllowanceFields({ form }: Props): ReactNode {
  const t = useContractText();

  const partMonthRules = PART_MONTH_RULES.map((value) => ({ value, label: t(value) }));

  function hintOf({ unit, policy }: LeaveCategory): string {
    const period = policy.accrual === "lapsesMonthly" ? "Month" : "Year";
    return t(`${unit}A${period}`, { usual: policy.allowance });
  }

  return (
    <Fold title={t("allowances")} summary={t("allowancesSummary")} fields={["rules.allowances"]}>
      {form.values.rules.allowances.map(({ category }, index) => (
        <form.Field key={category.id} name={`rules.allowances[${index}].allowance`}>
          {(field) =>
            category.unit === "hours" ? (
              <field.Duration label={category.name} hint={hintOf(category)} />
            ) : (
              <field.Text kind="decimal" label={category.name} hint={hintOf(category)} />
            )
          }
        </form.Field>
      ))}
      <form.Field name="rules.leavePartMonth">
        {(field) => <field.Select label={t("leavePartMonth")} options={partMonthRules} />}
      </form.Field>
      <form.Field name="rules.sixDayLeaveWeek">
        {(field) => <field.Switch label={t("sixDayLeaveWeek")} hint={t("sixDayHint")} />}
      </form.Field>
    </Fold>
  );
}

export function CountingFields({ form }: Props): ReactNode {
  const t = useContractText();
  const { smartWorkingEnabled } = useWorkplace().flags;

  return (
    <Fold
      title={t("clocking")}
      summary={t("clockingSummary")}
      fields={["rules.edgeMinutes", "rules.graceMinutes", "rules.lunchMinutes"]}
    >
      <form.Field name="rules.edgeMinutes">
        {(field) => <field.Text kind="whole" label={t("edgeMinutes")} hint={t("edgeHint")} />}
      </form.Field>
      <form.Field name="rules.graceMinutes">
        {(field) => <field.Text kind="whole" label={t("graceMinutes")} hint={t("graceHint")} />}
      </form.Field>
      <form.Field name="rules.lunchMinutes">
        {(field) => <field.Text kind="whole" label={t("lunchMinutes")} hint={t("lunchHint")} />}
      </form.Field>
      <form.Field name="rules.creditsPunchedTrips">
        {(field) => <field.Switch label={t("creditsPunchedTrips")} hint={t("tripsHint")} />}
      </form.Field>
      {smartWorkingEnabled &&
        SMART_WORKING_RULES.map((name) => (
          <form.Field key={name} name={`rules.${name}`}>
            {(field) => <field.Switch label={t(name)} />}
          </form.Field>
        ))}
    </Fold>
  );
}

export function LimitFields({ form }: Props): ReactNode {
  const t = useContractText();
  return (
    <Fold
      title={t("limits")}
      summary={t("limitsSummary")}
      fields={[...LIMITS, "averagedWeeks"].map((name) => `rules.${name}`)}
    >
      {LIMITS.map((name) => (
        <form.Field key={name} name={`rules.${name}`}>
          {(field) => <field.Duration label={t(name)} placeholder={t("noLimit")} />}
        </form.Field>
      ))}
      <form.Field name="rules.averagedWeeks">
        {(field) => <field.Text kind="whole" label={t("averagedWeeks")} />}
      </form.Field>
    </Fold>
  );
}
