import type { MinorUnits } from "../money/currency.ts";
import type { Booking, Settlement } from "./payment.ts";
import type { PaymentRoute } from "./run.ts";

export interface Posting<Line> {
  /** An expense category's id, or one of `FIXED_ACCOUNTS`. */
  account: string;
  /** A debit is positive and a credit negative. */
  amount: MinorUnits;
  /** Absent from the postings that close a person's payment. */
  line?: Line;
}

function postingsOfLine<Line extends Booking>(line: Line): Posting<Line>[] {
  const { kind, categoryId, amount, vat } = line;
  if (categoryId === null) return [{ account: kind === "advance" ? "advances" : "bank", amount, line }];
  return [
    { account: categoryId, amount: amount - vat, line },
    { account: "vat", amount: vat, line },
  ];
}

/** One person's payment in double entry. Its debits equal its credits. */
export function postingsOf<Line extends Booking>(
  { owedBefore, owedAfter, amount }: Settlement,
  lines: readonly Line[],
  route: PaymentRoute,
): Posting<Line>[] {
  const postings: Posting<Line>[] = [
    ...lines.flatMap(postingsOfLine),
    { account: "owed", amount: owedAfter - owedBefore },
    { account: route, amount: -amount },
  ];
  return postings.filter((posting) => posting.amount !== 0);
}
