import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../api/use-api-query.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useArea } from "../../session/use-access.ts";
import { useToday } from "../../session/use-site-clock.ts";
import { EXPENSE, type Expense } from "./expense.ts";
import { useQueuedExpenses } from "./queued-expenses.ts";

const EXPENSE_OPTIONS = graphql(
  `
    query ExpenseOptions {
      expenseOptions {
        hasCompanyCard
        categories {
          id
          name
          kind
          needsTraceablePayment
          active
        }
        policies {
          profileId
          categoryId
          itemLimit
          dailyLimit
          monthlyCap
          receiptRequiredAbove
        }
        mileageRates {
          vehicle
          perKm
          validFrom
        }
        currencyRates {
          currency
          date
          source
          rate
        }
        trips {
          id
          name
          abroad
          start
          end
          project {
            id
            name
          }
          customer {
            id
            name
          }
        }
      }
      projects(page: { offset: 0, limit: 200 }) {
        items {
          id
          customerId
          customerName
        }
      }
      recentExpenses {
        ...Expense
      }
    }
  `,
  [EXPENSE],
);

type Result = ResultOf<typeof EXPENSE_OPTIONS>;

export type ExpenseOptions = Result["expenseOptions"] & {
  accountingCurrency: string;
  today: CalendarDate;
  /** The first active projects, with their customers. */
  projects: Result["projects"]["items"];
  /** The member's editable and recent expenses, queued ones too, the last entered first. */
  expenses: Expense[];
};

/** All that it takes to enter, price and check an expense offline. */
export function useExpenseOptions(): Loading<ExpenseOptions> {
  const { currency } = useWorkplace().organisation;
  const today = useToday();
  const queued = useQueuedExpenses();
  const usesCards = useArea("cards");
  const { data, ...query } = useApiQuery(EXPENSE_OPTIONS, {});
  return {
    ...query,
    data: data && {
      ...data.expenseOptions,
      hasCompanyCard: usesCards && data.expenseOptions.hasCompanyCard,
      accountingCurrency: currency,
      today,
      projects: data.projects.items,
      expenses: queued.applyTo(data.recentExpenses),
    },
  };
}
