import { FROM_THE_START, inForceOn } from "@hr/rules/calendar/dated";
import { weekdayName } from "@hr/rules/people/hours";
import { Fragment, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import type { Form } from "../../../forms/use-form.ts";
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
import { useTermsText } from "./text.ts";
import { useTermsForm, type TermsValues } from "./use-terms-form.ts";

const HALVES = ["morning", "afternoon"] as const;
const FRIDAY = 4;

/** Corrects the terms that start on the date given, or without one adds new terms. */
export default function TermsScreen({ id, from }: { id: string; from?: string }): ReactNode {
  const query = useApiQuery(PERSON, { id }, { fresh: true });
  return (
    <Loaded query={query}>{({ person, terms }) => <TermsForm person={person} history={terms} from={from} />}</Loaded>
  );
}

function TermsForm({ person, history, from }: { person: Person; history: Terms[]; from?: string }): ReactNode {
  const t = useTermsText();
  const common = useCommonText();
  const confirm = useConfirm();
  const today = useToday();
  const validFrom = history.find((terms) => terms.validFrom === from)?.validFrom ?? today;
  const { form, remove } = useTermsForm(person.id, { ...inForceOn(history, validFrom), validFrom });
  const isNew = validFrom !== from;
  const isFirst = validFrom === FROM_THE_START;

  async function askToRemove(): Promise<void> {
    const question = { title: t("removeTitle"), message: t("removeMessage"), action: common("remove") };
    if (await confirm({ ...question, destructive: true })) remove();
  }

  return (
    <FormScreen
      form={form}
      otherActions={!isNew && !isFirst && <Button kind="danger" label={common("remove")} onPress={askToRemove} />}
    >
      <Text variant="title">{person.name}</Text>
      {isNew ? (
        <form.Field name="validFrom">
          {(field) => <field.Date label={t("validFrom")} hint={t("validFromHint")} />}
        </form.Field>
      ) : (
        <Banner title={isFirst ? t("fromTheStart") : t("fromDate", { date: validFrom })} message={t("rewrites")} />
      )}
      <form.Field name="siteId">{(field) => <field.Lookup label={t("site")} lookup={siteLookup} />}</form.Field>
      <form.Field name="exemptFromClocking">
        {(field) => <field.Switch label={t("exempt")} hint={t("exemptHint")} />}
      </form.Field>
      <WeekFields form={form} />
    </FormScreen>
  );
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
                  {(field) => <field.Text kind="figure" label={t(half, { day: weekdayName(weekday, tag) })} />}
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
