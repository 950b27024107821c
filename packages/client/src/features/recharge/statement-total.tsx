import { sumOf } from "@hr/rules/sum";
import type { ReactNode } from "react";
import { useFormat } from "../../text/use-format.ts";
import { FigureHeading, TotalHeading } from "../reimbursements/total-heading.tsx";
import type { Statement } from "./statement.ts";

interface Props {
  statement: Statement;
  caption: string;
  children?: ReactNode;
}

/** Hours that have no amount are not worth zero, so where there is nothing else, they are the figure. */
export function StatementTotal({ statement, ...heading }: Props): ReactNode {
  const { duration } = useFormat();
  const { total, hoursAmount, grandTotal, hours } = statement;
  if (total === 0 && hoursAmount === null && hours.length > 0) {
    return <FigureHeading figure={duration(sumOf(hours, ({ minutes }) => minutes))} {...heading} />;
  }
  return <TotalHeading total={grandTotal} {...heading} />;
}
