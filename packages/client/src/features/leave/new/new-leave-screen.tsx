import { canForOthers } from "@hr/rules/accounts/access";
import { dateField } from "@hr/rules/input/fields";
import { isTakenByTheHour } from "@hr/rules/leave/category";
import { isUnlikelySickness } from "@hr/rules/leave/sickness";
import { wholeDays } from "@hr/rules/leave/span";
import type { ReactNode } from "react";
import type { Question } from "../../../device/device.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useQuestionFirst } from "../../../forms/use-question-first.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Text } from "../../../ui/text.tsx";
import { teamLookup } from "../../people/lookups.ts";
import { isInUse } from "../balances/balance-summary.tsx";
import { useBalances } from "../balances/use-balances.ts";
import { useCategories, type Category } from "../categories/use-categories.ts";
import { useLeaveText } from "../text.ts";
import { TripWarnings } from "../trip-warnings.tsx";
import { useLeaveFormat } from "../use-leave-format.ts";
import { DatesField } from "./dates-field.tsx";
import { PartOfDayFields } from "./part-of-day-fields.tsx";
import { useNewLeaveText } from "./text.ts";
import { useLeaveForm, type LeaveFormStart, type Preview } from "./use-leave-form.ts";

export default function NewLeaveScreen({ memberId, date }: { memberId?: string; date?: string }): ReactNode {
  const { member } = useWorkplace();
  const balances = useBalances(memberId || member.id);
  const categories = useCategories();
  // Leave that is meant for a colleague must not become one's own because the field was overlooked.
  const asksForPerson = !memberId && canForOthers(member, "leave.manage");
  return (
    <Loaded query={balances}>
      {({ person: { id, name } }) => (
        <Loaded query={categories}>
          {(loaded) => (
            <LeaveForm
              person={asksForPerson ? null : { id, name }}
              categories={loaded.categories}
              date={dateField.catch("").parse(date)}
            />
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

  const today = useToday();
  const { member } = useWorkplace();
  const entersForOthers = canForOthers(member, "leave.manage");
  const { form, category, needsApproval, preview, objection } = useLeaveForm(start);
  const { person } = form.values;
  const loaded = useBalances(person?.id ?? member.id).data;
  const balances = person && loaded ? loaded.person.balances : [];

  /** A monthly allowance, such as that of L.104, is offered to those who have one. */
  function isOffered({ id, deducts, policy }: Category): boolean {
    if (entersForOthers || !deducts || policy.accrual !== "lapsesMonthly") return true;
    return balances.some((balance) => balance.categoryId === id && isInUse(balance));
  }

  const categories = start.categories.filter(isOffered).map(({ id, name, unit }) => {
    const balance = balances.find(({ categoryId }) => categoryId === id);
    return { value: id, label: name, detail: balance && t("left", { amount: format.amount(balance.left, unit) }) };
  });

  function dropHoursUnlessOffered({ value }: { value: string }): void {
    const isByTheHour = start.categories.some((each) => each.id === value && isTakenByTheHour(each));
    if (form.values.part === "hours" && !isByTheHour) form.set("part", "allDay");
  }

  function questionAboutDates(): Question | null {
    if (category?.kind !== "sickness" || !isUnlikelySickness(form.values, today)) return null;
    const message = t("unlikelyMessage", { dates: format.span(wholeDays(form.values)) });
    return { title: t("unlikelyTitle"), message, action: t("unlikelyAction") };
  }

  const asking = useQuestionFirst(form, questionAboutDates());

  return (
    <FormScreen
      form={asking}
      action={needsApproval ? t("send") : undefined}
      otherActions={preview && <Count {...preview} />}
    >
      {entersForOthers && (
        <form.Field name="person">{(field) => <field.Lookup label={words("person")} lookup={teamLookup} />}</form.Field>
      )}
      {!entersForOthers && person && person.id !== member.id && (
        <Banner message={t("forPerson", { name: person.name })} />
      )}
      <form.Field name="categoryId" listeners={{ onChange: dropHoursUnlessOffered }}>
        {(field) => <field.Select label={words("category")} options={categories} />}
      </form.Field>
      <DatesField form={form} objection={objection} />
      <PartOfDayFields form={form} byTheHour={category !== undefined && isTakenByTheHour(category)} />
      {preview && <Remarks {...preview} />}
      {category?.needsCertificate && (
        <form.Field name="certificate">
          {(field) => <field.Text kind="code" label={words("certificate")} hint={t("certificateHint")} />}
        </form.Field>
      )}
      <form.Field name="note">{(field) => <field.Text kind="note" label={words("note")} />}</form.Field>
    </FormScreen>
  );
}

function Remarks({ replaced, waitsForHr, trips }: Preview): ReactNode {
  const t = useNewLeaveText();
  return (
    <>
      <TripWarnings trips={trips} />
      {replaced.length > 0 && <Banner message={t("replaces", { count: replaced.length })} />}
      {waitsForHr && <Banner tone="warning" message={t("waitsForHr")} />}
    </>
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
