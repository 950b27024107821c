import { useWorkplace } from "../../session/session-context.ts";
import { useCommonText } from "../../text/common-text.ts";
import { useFormat } from "../../text/use-format.ts";
import { useSubjectName } from "./subjects.ts";
import type { Submission } from "./submission.ts";

const MAX_TITLE_LENGTH = 60;

/** A title may be a whole note, which the request's detail shows in full. */
export function shortened(title: string): string {
  const characters = Array.from(title.replace(/\s+/g, " "));
  return characters.slice(0, MAX_TITLE_LENGTH).join("") + (characters.length > MAX_TITLE_LENGTH ? "…" : "");
}

/** A request as a row shows it: whose it is, what it is, and its figure. */
export function useSubmissionLine(): (submission: Submission) => { title: string; subtitle: string; value?: string } {
  const subjectName = useSubjectName();
  const format = useFormat();
  const common = useCommonText();
  const { currency } = useWorkplace().organisation;

  function figureOf({ amount, minutes, days }: Submission): string | undefined {
    if (amount !== null) return format.money(amount, currency);
    if (days !== null) return common("days", { count: days, amount: format.number(days) });
    return minutes === null ? undefined : format.duration(minutes);
  }

  return (submission) => {
    const { subject, title, requesterName } = submission;
    // A leave request's title is its category, which says what it is.
    const what = [subject !== "leave" && subjectName(subject), shortened(title)].filter(Boolean).join(" · ");
    return { title: requesterName, subtitle: `${what}\n${format.period(submission)}`, value: figureOf(submission) };
  };
}
