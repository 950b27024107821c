import { FROM_THE_START } from "@hr/rules/calendar/dated";
import { addDays, type CalendarDate } from "@hr/rules/calendar/dates";
import { weekdayName } from "@hr/rules/people/hours";
import { Fragment, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import type { Form } from "../../../forms/use-form.ts";
import { useArea } from "../../../session/use-access.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useLocale } from "../../../text/locale.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { Text } from "../../../ui/text.tsx";
import { siteLookup } from "../../organisation/lookups.ts";
import { PERSON, type Person, type Terms } from "../person/person-query.ts";
import { CycleStartField } from "./cycle-start-field.tsx";
import { useTermsText } from "./text.ts";
import { optionsOf, rotationOn, useTermsChoices, type TermsChoices } from "./use-terms-choices.ts";
import { useTermsForm, type TermsValues } from "./use-terms-form.ts";

const HALVES = ["morning", "afternoon"] as const;
const FRIDAY = 4;

/** Corrects the terms that start on the date given, or without one adds new terms. */
export default function TermsScreen({ id, from }: { id: string; from?: string }): ReactNode {
  const query = useApiQuery(PERSON, { id }, { fresh: true });
  const choicesQuery = useTermsChoices();
  return (
    <Loaded query={query}>
      {({ person, terms }) => (
        <Loaded query={choicesQuery}>
          {(choices) => <TermsForm person={person} history={terms} choices={choices} from={from} />}
        </Loaded>
      )}
    </Loaded>
  );
}

interface Props {
  person: Person;
  history: Terms[];
  choices: TermsChoices;
  from: string | undefined;
}

function TermsForm({ person, history, choices, from }: Props): ReactNode {
  const t = useTermsText();
  const common = useCommonText();
  const hasClocking = useArea("clocking");
  const hasTimesheets = useArea("timesheets");
  const confirm = useConfirm();
  const today = useToday();
  const { form, corrects, previewSheet, followDate, remove } = useTermsForm(person.id, history, from);
  const { validFrom, scheduleId, contractId } = form.values;
  const isFirst = validFrom === FROM_THE_START;
  const schedules = [...optionsOf(choices.schedules, scheduleId), { value: null, label: t("ownHours") }];
  const contracts = optionsOf(choices.contracts, contractId);
  // The first terms have no start that anyone knows, so the place in the cycle is asked for their latest day.
  const cycleDate = isFirst ? latestDayOfFirst(history, today) : validFrom;
  const rotation = rotationOn(choices, scheduleId, cycleDate);

  async function askToRemove(): Promise<void> {
    const question = { title: t("removeTitle"), message: t("removeMessage"), action: common("remove") };
    if (await confirm({ ...question, destructive: true })) remove();
  }

  return (
    <FormScreen
      form={form}
      otherActions={corrects && !isFirst && <Button kind="danger" label={common("remove")} onPress={askToRemove} />}
    >
      <Text variant="title">{person.name}</Text>
      {corrects ? (
        <Banner title={isFirst ? t("fromTheStart") : t("fromDate", { date: validFrom })} message={t("rewrites")} />
      ) : (
        <form.Field name="validFrom" listeners={{ onChange: ({ value }) => followDate(value) }}>
          {(field) => <field.Date label={t("validFrom")} hint={t("validFromHint")} />}
        </form.Field>
      )}
      <form.Field name="siteId">{(field) => <field.Lookup label={t("site")} lookup={siteLookup} />}</form.Field>
      {contracts.length > 1 && (
        <form.Field name="contractId">
          {(field) => <field.Select label={t("contract")} options={contracts} />}
        </form.Field>
      )}
      {schedules.length > 1 && (
        <form.Field name="scheduleId">
          {(field) => <field.Select<string | null> label={t("schedule")} options={schedules} />}
        </form.Field>
      )}
      {rotation && (
        <form.Field name="cycleStart">
          {() => <CycleStartField days={rotation} shifts={choices.shifts} date={cycleDate} />}
        </form.Field>
      )}
      {hasClocking && (
        <form.Field name="exemptFromClocking">
          {(field) => <field.Switch label={t("exempt")} hint={t("exemptHint")} />}
        </form.Field>
      )}
      {hasTimesheets && (
        <form.Field name="keepsTimesheet">
          {(field) => <field.Switch label={t("keepsTimesheet")} hint={t("keepsTimesheetHint")} />}
        </form.Field>
      )}
      {scheduleId === null && <WeekFields form={form} />}
      {previewSheet}
    </FormScreen>
  );
}

function latestDayOfFirst([, second]: Terms[], today: CalendarDate): CalendarDate {
  return second && second.validFrom <= today ? addDays(second.validFrom, -1) : today;
}

function WeekFields({ form }: { form: Form<TermsValues> }): ReactNode {
  const t = useTermsText();
  const { tag } = useLocale();
  const { pattern } = form.values;

  function repeatUntilFriday(hours: TermsValues["pattern"][number]): void {
    form.set(
      "pattern",
      pattern.map((day, weekday) => (weekday <= FRIDAY ? hours : day)),
    );
  }

  return (
    <Section title={t("hours")} padded>
      <Text variant="small" colour="muted">
        {t("hoursHint")}
      </Text>
      {pattern.map((day, weekday) => (
        <Fragment key={weekday}>
          <Inline align="flex-start">
            {HALVES.map((half) => (
              <Stack key={half} grow>
                <form.Field name={`pattern[${weekday}].${half}`}>
                  {(field) => <field.Duration label={t(half, { day: weekdayName(weekday, tag) })} />}
                </form.Field>
              </Stack>
            ))}
          </Inline>
          {weekday === 0 && <Button kind="plain" label={t("copyMonday")} onPress={() => repeatUntilFriday(day)} />}
        </Fragment>
      ))}
    </Section>
  );
}
