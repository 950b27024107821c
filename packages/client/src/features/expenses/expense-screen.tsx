import { isEditable } from "@hr/rules/expenses/lifecycle";
import { useReducer, useState, type ReactNode } from "react";
import { useApiQuery } from "../../api/use-api-query.ts";
import { useDevice } from "../../device/device-context.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useCan } from "../../session/use-access.ts";
import { Loaded } from "../../ui/loaded.tsx";
import { ExpenseDetail } from "./detail/expense-detail.tsx";
import { ONE_EXPENSE } from "./expense.ts";
import { DraftForm } from "./form/draft-form.tsx";
import { useExpenseOptions } from "./use-expense-options.ts";

interface Props {
  id?: string;
  tripId?: string;
}

/** Whoever is not employed has no drafts, and may not load what the form needs. */
export default function ExpenseScreen({ id, tripId }: Props): ReactNode {
  const claims = useCan("expenses.claim");
  return id && !claims ? <StoredExpense id={id} /> : <DraftOrDetail id={id} tripId={tripId} />;
}

function StoredExpense({ id }: { id: string }): ReactNode {
  return <Loaded query={useApiQuery(ONE_EXPENSE, { id })}>{({ record }) => <ExpenseDetail expense={record} />}</Loaded>;
}

/** A form for a new expense or an own draft. Any other expense is shown to be read. */
function DraftOrDetail({ id, tripId }: Props): ReactNode {
  const { member } = useWorkplace();
  const [newId] = useState(useDevice().newId);
  const [attempt, startOver] = useReducer((count: number) => count + 1, 0);
  const options = useExpenseOptions();
  const recent = options.data?.expenses.find((expense) => expense.id === (id ?? newId));
  const other = useApiQuery(ONE_EXPENSE, { id: id ?? newId }, { enabled: Boolean(id && options.data && !recent) });
  const expense = recent ?? other.data?.record;

  if (!options.data) return <Loaded query={options}>{() => null}</Loaded>;
  if (id && !expense) return <Loaded query={other}>{() => null}</Loaded>;
  if (expense && (expense.memberId !== member.id || !isEditable(expense))) return <ExpenseDetail expense={expense} />;
  return (
    <DraftForm
      key={`${id} ${attempt}`}
      id={id ?? newId}
      expense={expense}
      tripId={tripId}
      options={options.data}
      onStartOver={startOver}
    />
  );
}
