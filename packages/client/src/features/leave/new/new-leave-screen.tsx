import { canForOthers } from "@hr/rules/accounts/access";
import { dateField } from "@hr/rules/input/fields";
import type { ReactNode } from "react";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useWorkplace } from "../../../session/session-context.ts";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Text } from "../../../ui/text.tsx";
import { teamLookup } from "../../people/lookups.ts";
import { useBalances } from "../balances/use-balances.ts";
import { useCategories } from "../categories/use-categories.ts";
import { useLeaveText } from "../text.ts";
import { useLeaveFormat } from "../use-leave-format.ts";
import { DatesField } from "./dates-field.tsx";
import { PartOfDayFields } from "./part-of-day-fields.tsx";
import { useNewLeaveText } from "./text.ts";
import { useLeaveForm, type LeaveFormStart, type Preview } from "./use-leave-form.ts";

export default function NewLeaveScreen({ memberId, date }: { memberId?: string; date?: string }): ReactNode {
  const { member } = useWorkplace();
  const balances = useBalances(memberId || member.id);
  const categories = useCategories();
  return (
    <Loaded query={balances}>
      {({ person: { id, name } }) => (
        <Loaded query={categories}>
          {(loaded) => (
            <LeaveForm person={{ id, name }} categories={loaded.categories} date={dateField.catch("").parse(date)} />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}

function LeaveForm(start: LeaveFormStart): ReactNode {
  const t = useNewLeaveText();
  const words = useLeaveText();
  const format = useLeaveFormat();
  const entersForOthers = canForOthers(useWorkplace().member, "leave.request");
  const { form, category, needsApproval, preview, objection } = useLeaveForm(start);
  const balances = useBalances(form.values.person.id).data?.person.balances ?? [];

  const categories = start.categories.map(({ id, name, unit }) => {
    const balance = balances.find(({ categoryId }) => categoryId === id);
    return { value: id, label: name, detail: balance && t("left", { amount: format.amount(balance.left, unit) }) };
  });

  function dropHoursUnlessOffered({ value }: { value: string }): void {
    const isByTheHour = start.categories.some(({ id, unit }) => id === value && unit === "hours");
    if (form.values.part === "hours" && !isByTheHour) form.set("part", "allDay");
  }

  return (
    <FormScreen
      form={form}
      action={needsApproval ? t("send") : undefined}
      otherActions={preview && <Count {...preview} />}
    >
      {entersForOthers && (
        <form.Field name="person">{(field) => <field.Lookup label={words("person")} lookup={teamLookup} />}</form.Field>
      )}
      <form.Field name="categoryId" listeners={{ onChange: dropHoursUnlessOffered }}>
        {(field) => <field.Select label={words("category")} options={categories} />}
      </form.Field>
      <DatesField form={form} objection={objection} />
      <PartOfDayFields form={form} byTheHour={category?.unit === "hours"} />
      {category?.needsCertificate && (
        <form.Field name="certificate">
          {(field) => <field.Text kind="code" label={words("certificate")} hint={t("certificateHint")} />}
        </form.Field>
      )}
      <form.Field name="note">{(field) => <field.Text kind="note" label={words("note")} />}</form.Field>
    </FormScreen>
  );
}

/** What the request counts, and the balance afterwards. */
function Count({ counted, unit, charges }: Preview): ReactNode {
  const t = useNewLeaveText();
  const format = useLeaveFormat();
  const lines = charges.map(({ year, amount, left }) =>
    t(charges.length > 1 ? "chargedTo" : "leftAfter", {
      year,
      amount: format.amount(amount, unit),
      left: format.amount(left, unit),
    }),
  );
  return (
    <Stack gap="none">
      <Text variant="title">{format.amount(counted, unit)}</Text>
      <Text variant="small" colour="muted">
        {lines.join("\n") || t("noBalance")}
      </Text>
    </Stack>
  );
}
