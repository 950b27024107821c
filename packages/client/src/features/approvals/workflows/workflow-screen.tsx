import type { ReactNode } from "react";
import { subjectInAddress } from "../subjects.ts";
import { WorkflowEditor } from "./workflow-editor.tsx";

export default function WorkflowScreen({ subject }: { subject: string }): ReactNode {
  return <WorkflowEditor scope="organisation" subject={subjectInAddress(subject)} />;
}
