import { subjectsInUse } from "@hr/rules/approvals/subjects";
import type { WorkflowScope } from "@hr/rules/approvals/workflow";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { useSubjectHeading } from "../subjects.ts";
import { stepsIn, useWorkflowSummary, WORKFLOWS } from "./workflows.ts";

const EDITORS = { organisation: "workflow", team: "teamWorkflow" } as const;

interface Props {
  scope: WorkflowScope;
  title: string;
  footnote: string;
}

export function WorkflowList({ scope, ...section }: Props): ReactNode {
  const heading = useSubjectHeading();
  const summaryOf = useWorkflowSummary();
  const navigator = useNavigator();
  const subjects = subjectsInUse(useWorkplace().flags);
  const query = useApiQuery(WORKFLOWS, {});
  return (
    <Loaded query={query}>
      {({ workflows }) => (
        <Section {...section}>
          {workflows
            .filter(({ subject }) => subjects.includes(subject))
            .map((workflow) => (
              <Row
                key={workflow.subject}
                title={heading(workflow.subject)}
                subtitle={summaryOf(stepsIn(workflow, scope))}
                onPress={() => navigator.open(EDITORS[scope], { subject: workflow.subject })}
              />
            ))}
        </Section>
      )}
    </Loaded>
  );
}
