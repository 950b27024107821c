import type { Booking, Settlement } from "./payment.ts";
import type { PaymentRoute } from "./run.ts";
import type { Share } from "./shares.ts";

export interface Posting<Line> extends Share {
  /** Absent from the postings that close a person's payment. */
  line?: Line;
}

const ACCOUNTS_OF_KINDS: Partial<Record<Booking["kind"], string>> = {
  advance: "advances",
  repayment: "bank",
  privateCharge: "companyCard",
};

export function postingsOfLine<Line extends Booking>(line: Line): Posting<Line>[] {
  const account = ACCOUNTS_OF_KINDS[line.kind];
  const shares = account ? [{ account, projectId: null, amount: line.amount }] : line.shares;
  return shares.map((share) => ({ ...share, line }));
}

/** One person's payment in double entry. Its debits equal its credits. */
export function postingsOf<Line extends Booking>(
  { owedBefore, owedAfter, amount }: Settlement,
  lines: readonly Line[],
  route: PaymentRoute,
): Posting<Line>[] {
  const postings: Posting<Line>[] = [
    ...lines.flatMap(postingsOfLine),
    { account: "owed", projectId: null, amount: owedAfter - owedBefore },
    { account: route, projectId: null, amount: -amount },
  ];
  return postings.filter((posting) => posting.amount !== 0);
}
