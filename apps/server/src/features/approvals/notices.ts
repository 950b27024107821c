import { SUBJECT_NAMES, type Subject } from "@hr/rules/approvals/subjects";
import type { Period } from "@hr/rules/calendar/dates";
import { translatedPeriod } from "../../translated.ts";
import type { Notice } from "../notifications/notify.ts";

interface Request {
  subject: Subject;
  subjectId: string;
}

const INCREASE = { en: "Increase of an expense report", it: "Aumento di una nota spese" };

export function requestPath({ subject, subjectId }: Request): string {
  return `/requests/${subject}/${subjectId}`;
}

export function waitingNotice(request: Request, requesterName: string): Notice {
  const name = SUBJECT_NAMES[request.subject];
  return {
    topic: "approvals",
    text: {
      en: `${name.en} from ${requesterName} is waiting for you`,
      it: `${name.it} di ${requesterName} da approvare`,
    },
    path: requestPath(request),
  };
}

export function decidedNotice(
  request: Request & Period & { increasedByIds: string[] },
  decision: "approved" | "rejected",
  deciderName: string,
): Notice {
  const name = request.increasedByIds.length > 0 ? INCREASE : SUBJECT_NAMES[request.subject];
  const dates = translatedPeriod(request);
  const texts = {
    approved: { en: `${name.en}: ${deciderName} approved it`, it: `${name.it}: ${deciderName} ha approvato` },
    rejected: { en: `${name.en}: ${deciderName} rejected it`, it: `${name.it}: ${deciderName} ha rifiutato` },
  };
  const { en, it } = texts[decision];
  return {
    topic: "decisions",
    text: { en: `${en} (${dates.en})`, it: `${it} (${dates.it})` },
    path: requestPath(request),
  };
}

export function sentBackNotice(part: Request & Period, deciderName: string): Notice {
  const [name, dates] = [SUBJECT_NAMES[part.subject], translatedPeriod(part)];
  return {
    topic: "decisions",
    text: {
      en: `${name.en}: ${deciderName} sent part of it back (${dates.en})`,
      it: `${name.it}: ${deciderName} ne ha rimandato indietro una parte (${dates.it})`,
    },
    path: requestPath(part),
  };
}

export function delegatedNotice(approverName: string, period: Period): Notice {
  const dates = translatedPeriod(period);
  return {
    topic: "approvals",
    text: {
      en: `${approverName} has asked you to approve in their place: ${dates.en}`,
      it: `${approverName} ti ha delegato le sue approvazioni: ${dates.it}`,
    },
    path: "/inbox",
  };
}

export function overdueNotice(count: number): Notice {
  const one = {
    en: "A request has waited for you for three working days or more",
    it: "Una richiesta attende la tua decisione da almeno tre giorni lavorativi",
  };
  const several = {
    en: `${count} requests have waited for you for three working days or more`,
    it: `${count} richieste attendono la tua decisione da almeno tre giorni lavorativi`,
  };
  return { topic: "reminders", text: count === 1 ? one : several, path: "/inbox" };
}
