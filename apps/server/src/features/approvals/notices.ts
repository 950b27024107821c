import type { Subject } from "@hr/rules/approvals/subjects";
import type { Translated } from "@hr/rules/language";
import type { Notice } from "../notifications/notify.ts";

interface Request {
  subject: Subject;
  id: string;
}

const SUBJECT_NAMES: Record<Subject, Translated> = {
  timesheet: { en: "Timesheet", it: "Foglio ore" },
  expense: { en: "Expense report", it: "Nota spese" },
  leave: { en: "Leave request", it: "Richiesta di assenza" },
  trip: { en: "Trip request", it: "Richiesta di trasferta" },
  attendance: { en: "Attendance request", it: "Richiesta di correzione" },
};

export function waitingNotice({ subject, id }: Request, requesterName: string): Notice {
  const name = SUBJECT_NAMES[subject];
  return {
    topic: "approvals",
    text: {
      en: `${name.en} from ${requesterName} is waiting for you`,
      it: `${name.it} di ${requesterName} da approvare`,
    },
    path: `/requests/${subject}/${id}`,
  };
}

export function decidedNotice(
  { subject, id }: Request,
  decision: "approved" | "rejected",
  deciderName: string,
): Notice {
  const name = SUBJECT_NAMES[subject];
  const texts = {
    approved: { en: `${name.en}: ${deciderName} approved it`, it: `${name.it}: ${deciderName} ha approvato` },
    rejected: { en: `${name.en}: ${deciderName} rejected it`, it: `${name.it}: ${deciderName} ha rifiutato` },
  };
  return { topic: "decisions", text: texts[decision], path: `/requests/${subject}/${id}` };
}
