import type { ReactNode } from "react";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { subjectInAddress, useSubjectName } from "../subjects.ts";
import { RequestView } from "./request-view.tsx";
import { useMarks } from "./use-marks.ts";

export default function RequestScreen(address: { subject: string; id: string; partId?: string }): ReactNode {
  const subjectName = useSubjectName();
  const navigator = useNavigator();
  const marksOf = useMarks();
  const subject = subjectInAddress(address.subject);
  return (
    <>
      <Header title={subjectName(subject)} />
      <RequestView
        subject={subject}
        subjectId={address.id}
        partId={address.partId}
        marksOf={marksOf}
        onDecided={navigator.back}
      />
    </>
  );
}
