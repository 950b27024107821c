import { FROM_THE_START, inForceOn, type Dated } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import type { ReactNode } from "react";
import { useBinding } from "../../../forms/bound-fields.tsx";
import type { DatedValues } from "../../../forms/use-dated-values.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { MomentField } from "../../../ui/fields/moment-field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { Row } from "../../../ui/row.tsx";
import { useTermsText } from "../../people/terms/text.ts";
import { useVersionsText } from "./text.ts";

function useSince(): (validFrom: CalendarDate) => string {
  const words = useTermsText();
  return (date) => (date === FROM_THE_START ? words("fromTheStart") : words("fromDate", { date }));
}

/** The control of a form's `validFrom`. A version that is being corrected keeps its date. */
export function ValidFromField({ corrects }: { corrects: boolean }): ReactNode {
  const t = useVersionsText();
  const since = useSince();
  const binding = useBinding<CalendarDate>();
  if (corrects) return <Banner title={since(binding.value)} message={t("corrects")} />;
  return <MomentField mode="date" label={t("validFrom")} hint={t("validFromHint")} {...binding} />;
}

interface ListProps<Version> {
  screen: "shift" | "schedule" | "contract";
  record: { id: string; versions: Version[] };
  opened: Pick<DatedValues<unknown>, "validFrom" | "corrects">;
  summaryOf: (version: Version) => string;
}

export function VersionList<Version extends Dated>({
  screen,
  record,
  opened,
  summaryOf,
}: ListProps<Version>): ReactNode {
  const t = useVersionsText();
  const words = useTermsText();
  const since = useSince();
  const navigator = useNavigator();
  const { id, versions } = record;
  const inForce = inForceOn(versions, useToday());

  return (
    <Section title={t("versions")} footnote={t("versionsHint")}>
      {versions.map((version) => (
        <Row
          key={version.validFrom}
          title={since(version.validFrom)}
          subtitle={summaryOf(version)}
          selected={opened.corrects && opened.validFrom === version.validFrom}
          trailing={versions.length > 1 && version === inForce && <Badge tone="good" label={words("inForce")} />}
          onPress={() => navigator.replace(screen, { id, from: version.validFrom })}
        />
      ))}
      {opened.corrects && (
        <Row icon={CalendarPlus} title={words("add")} onPress={() => navigator.replace(screen, { id })} />
      )}
    </Section>
  );
}

export function isRemovable({ validFrom, corrects }: ListProps<unknown>["opened"]): boolean {
  return corrects && validFrom !== FROM_THE_START;
}

interface RemoveProps {
  form: { submitWith: (save: () => Promise<unknown>) => void };
  remove: () => Promise<unknown>;
}

export function RemoveVersionButton({ form, remove }: RemoveProps): ReactNode {
  const t = useVersionsText();
  const common = useCommonText();
  const confirm = useConfirm();
  const navigator = useNavigator();

  async function askToRemove(): Promise<void> {
    const question = { title: t("removeTitle"), message: t("removeMessage"), action: common("remove") };
    if (await confirm({ ...question, destructive: true })) form.submitWith(() => remove().then(navigator.back));
  }

  return <Button kind="danger" label={t("remove")} onPress={askToRemove} />;
}
