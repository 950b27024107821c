import type { ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCan } from "../../../session/use-access.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Text } from "../../../ui/text.tsx";
import { UnpricedHours } from "../unpriced-hours.tsx";
import { BudgetSection } from "./budget-section.tsx";
import { BillableHours, CostsAndMargin, RechargeableExpenses } from "./money-sections.tsx";
import { PROJECT_SPEND, type ProjectSpend } from "./project-spend.ts";
import { useSpendText } from "./text.ts";

export default function ProjectSpendScreen({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useApiQuery(PROJECT_SPEND, { id })}>{({ projectSpend }) => <Page project={projectSpend} />}</Loaded>
  );
}

function Page({ project }: { project: ProjectSpend }): ReactNode {
  const t = useSpendText();
  const navigator = useNavigator();
  const keepsRates = useCan("billingRates.manage");
  const keepsProjects = useCan("organisation.manage");
  const { id, code, name, customerName, leadName, toBill, unapproved } = project;
  const openRates = (): void => navigator.open("billingRates", { projectId: id });

  const actions = keepsRates && (
    <Actions>
      {keepsProjects && <Button kind="secondary" label={t("edit")} onPress={() => navigator.open("project", { id })} />}
      <Button kind="secondary" label={t("billingRates")} onPress={openRates} />
    </Actions>
  );
  return (
    <Screen footer={actions}>
      <Header title={name} />
      <Text variant="small" colour="muted">
        {[code, customerName, leadName && t("ledBy", { name: leadName })].filter(Boolean).join(" · ")}
      </Text>
      <UnpricedHours
        minutes={toBill.unpricedMinutes + unapproved.unpricedMinutes}
        message={t("unpriced")}
        onSetRates={keepsRates ? openRates : undefined}
      />
      <BudgetSection project={project} />
      <BillableHours project={project} />
      <RechargeableExpenses project={project} />
      <CostsAndMargin project={project} />
    </Screen>
  );
}
