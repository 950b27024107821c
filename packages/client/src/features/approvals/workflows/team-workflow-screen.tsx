import type { ReactNode } from "react";
import { subjectInAddress } from "../subjects.ts";
import { WorkflowEditor } from "./workflow-editor.tsx";

export default function TeamWorkflowScreen({ subject }: { subject: string }): ReactNode {
  return <WorkflowEditor scope="team" subject={subjectInAddress(subject)} />;
}
