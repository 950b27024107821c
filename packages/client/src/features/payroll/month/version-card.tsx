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

export function VersionCard({ overview: { month, state, versions }, shown, onChoose }: Props): ReactNode {
  const t = useMonthText();
  const words = usePayrollText();
  const format = useFormat();
  const navigator = useNavigator();
  const { name } = useWorkplace().organisation;
  const badge = <StateBadge state={state} />;

  if (!shown) {
    return (
      <Section>
        <Row title={`${name} · ${words("provisional")}`} subtitle={t("provisionalHint")} trailing={badge} />
      </Section>
    );
  }

  const isNewest = shown === versions[0];
  const options = versions.map(({ version }) => ({ value: version, label: words("numberedVersion", { version }) }));

  return (
    <>
      {isNewest && state === "changed" && <Banner tone="warning" message={t("changedHint")} />}
      {!isNewest && <Banner tone="warning" message={t("replaced")} />}
      <Section>
        <Row
          title={`${name} · ${words("numberedVersion", { version: shown.version })}`}
          subtitle={words("closedBy", { name: shown.closedBy, moment: format.moment(shown.closedAt) })}
          trailing={isNewest && badge}
        />
        {shown.differenceCount > 0 && (
          <Row
            title={t("changes", { count: shown.differenceCount, version: shown.version - 1 })}
            onPress={() => navigator.open("payrollChanges", { month, version: String(shown.version) })}
          />
        )}
      </Section>
      {options.length > 1 && (
        <Segments label={words("version")} options={options} value={shown.version} onChange={onChoose} />
      )}
    </>
  );
}
