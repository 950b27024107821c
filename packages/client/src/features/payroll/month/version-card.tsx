import { readinessOf } from "@hr/rules/payroll/month-state";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { StateBadge } from "../state-badge.tsx";
import { usePayrollText } from "../text.ts";
import type { MonthOverview } from "../use-payroll-month.ts";
import { useMonthText } from "./text.ts";

interface Props {
  overview: MonthOverview;
  /** An open month has none. */
  shown: MonthOverview["versions"][number] | undefined;
  onChoose: (version: number) => void;
}

export function VersionCard({ overview, shown, onChoose }: Props): ReactNode {
  const t = useMonthText();
  const words = usePayrollText();
  const format = useFormat();
  const navigator = useNavigator();
  const { name } = useWorkplace().organisation;
  const { month, state, versions } = overview;
  const badge = <StateBadge state={readinessOf(overview)} />;

  if (!shown) {
    return (
      <Section>
        <Row title={`${name} · ${words("provisional")}`} subtitle={t("provisionalHint")} trailing={badge} />
      </Section>
    );
  }

  const isNewest = shown === versions[0];
  const { downloadedBefore: since, recodedBy, notes } = shown;
  const changes = { month, version: String(shown.version) };
  const closing = words("closedBy", { name: shown.closedBy, moment: format.moment(shown.closedAt) });
  const options = versions.map(({ version }) => ({ value: version, label: words("numberedVersion", { version }) }));

  return (
    <>
      {isNewest && state === "changed" && <Banner tone="warning" message={t("changedHint")} />}
      {!isNewest && <Banner tone="warning" message={t("replaced")} />}
      <Section>
        <Row
          title={`${name} · ${words("numberedVersion", { version: shown.version })}`}
          subtitle={recodedBy ? `${closing}\n${t("recodedBy", { name: recodedBy })}` : closing}
          trailing={isNewest && badge}
        />
        {since !== null && since < shown.version - 1 && (
          <Row
            title={t("changesSince", { version: since })}
            onPress={() => navigator.open("payrollChanges", { ...changes, since: String(since) })}
          />
        )}
        {shown.differenceCount > 0 && (
          <Row
            title={t("changes", { count: shown.differenceCount, version: shown.version - 1 })}
            onPress={() => navigator.open("payrollChanges", changes)}
          />
        )}
      </Section>
      {notes.length > 0 && <Banner tone="warning" title={t("incomplete")} message={notes.join(" ")} />}
      {options.length > 1 && (
        <Segments label={words("version")} options={options} value={shown.version} onChange={onChoose} />
      )}
    </>
  );
}
