import type { WorkflowScope } from "@hr/rules/approvals/workflow";
import { describeWorkflow } from "@hr/rules/approvals/workflow-text";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useLocale } from "../../../text/locale.ts";

const STEP = graphql(`
  fragment WorkflowStep on WorkflowStep {
    kind
    personId
    personName
    amountOver
  }
`);

export const WORKFLOWS = graphql(
  `
    query Workflows {
      workflows {
        subject
        organisationSteps {
          ...WorkflowStep
        }
        teamSteps {
          ...WorkflowStep
        }
      }
    }
  `,
  [STEP],
);

export type Workflow = ResultOf<typeof WORKFLOWS>["workflows"][number];
export type SavedStep = ResultOf<typeof STEP>;

export function stepsIn(workflow: Workflow, scope: WorkflowScope): SavedStep[] {
  return scope === "team" ? workflow.teamSteps : workflow.organisationSteps;
}

export function useWorkflowSummary(): (steps: SavedStep[]) => string {
  const { language, tag } = useLocale();
  const { currency } = useWorkplace().organisation;
  return (steps) => describeWorkflow(steps, { currency, language, locale: tag });
}
