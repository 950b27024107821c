import type { ReactNode } from "react";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { subjectInAddress, useSubjectName } from "../subjects.ts";
import { RequestView } from "./request-view.tsx";

export default function RequestScreen(address: { subject: string; id: string }): ReactNode {
  const subjectName = useSubjectName();
  const navigator = useNavigator();
  const subject = subjectInAddress(address.subject);
  return (
    <>
      <Header title={subjectName(subject)} />
      <RequestView subject={subject} subjectId={address.id} onDecided={navigator.back} />
    </>
  );
}
