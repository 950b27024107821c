import type { WorkflowInput } from "@hr/rules/approvals/workflow";
import { groupBy } from "@hr/rules/group-by";
import { parseTypedMoney } from "@hr/rules/money/typed-money";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ResultOf, VariablesOf } from "gql.tada";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useLocale } from "../../../text/locale.ts";
import { Banner } from "../../../ui/banner.tsx";
import { FieldNote } from "../../../ui/fields/field.tsx";
import { LookupField, type Choice } from "../../../ui/fields/lookup-field.tsx";
import { TextField } from "../../../ui/fields/text-field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { teamLookup } from "../../people/lookups.ts";
import { useWorkflowText } from "./text.ts";

const ROUTE_PREVIEW = graphql(`
  query RoutePreview($draft: WorkflowInput!, $requesterId: Id!, $amount: MinorUnits!) {
    routePreview(draft: $draft, requesterId: $requesterId, amount: $amount) {
      position
      approverName
      projectNames
      hasNobody
    }
  }
`);

type Stop = ResultOf<typeof ROUTE_PREVIEW>["routePreview"][number];

interface Props {
  readDraft: () => WorkflowInput;
  withAmount: boolean;
}

/** Shows who would be asked about a chosen person's request, with the steps as they now stand in the form. */
export function RouteTrial({ readDraft, withAmount }: Props): ReactNode {
  const t = useWorkflowText();
  const failureText = useFailureText();
  const { currency } = useWorkplace().organisation;
  const { tag: locale } = useLocale();
  const [requester, setRequester] = useState<Choice | null>(null);
  const [typed, setTyped] = useState("");

  const draft = orRefusal(readDraft);
  const amount = orRefusal(() => parseTypedMoney(typed.trim() || "0", currency, { field: "amount", locale }));

  function route(): ReactNode {
    if (!requester || amount instanceof Refusal) return null;
    if (draft instanceof Refusal) return <Banner tone="muted" message={t("unfinished")} />;
    return (
      <>
        <Route draft={draft} requesterId={requester.id} amount={amount} />
        {draft.steps.some(({ kind }) => kind === "lead") && <FieldNote hint={t("leadsOfLatestWeek")} />}
      </>
    );
  }

  return (
    <Section padded title={t("trial")} footnote={t("routeHint")}>
      <LookupField label={t("requester")} lookup={teamLookup} value={requester} onChange={setRequester} />
      {route()}
      {withAmount && (
        <TextField
          kind="decimal"
          label={t("amount", { currency })}
          placeholder="0"
          error={amount instanceof Refusal ? failureText(amount) : undefined}
          value={typed}
          onChange={setTyped}
        />
      )}
    </Section>
  );
}

function Route(trial: VariablesOf<typeof ROUTE_PREVIEW>): ReactNode {
  const t = useWorkflowText();
  const query = useApiQuery(ROUTE_PREVIEW, trial, { preview: true });

  function nameOf({ approverName, projectNames }: Stop): string {
    const name = approverName ?? t("hr");
    return projectNames.length > 0 ? `${name} (${projectNames.join(", ")})` : name;
  }

  function describe(stops: Stop[]): string {
    const stages = [...groupBy(stops, ({ position }) => position).values()];
    return stages.map((stage) => stage.map(nameOf).join(" + ")).join(" → ");
  }

  return (
    <Loaded query={query}>
      {({ routePreview: stops }) =>
        stops.some(({ hasNobody }) => hasNobody) ? (
          <Banner tone="warning" message={t("stalls")} />
        ) : (
          <Banner title={t("goesTo")} message={describe(stops)} />
        )
      }
    </Loaded>
  );
}
