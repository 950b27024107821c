import { reject } from "@hr/testing/approvals";
import { aPaidAdvance } from "@hr/testing/reimbursements";
import {
  aClosedTrip,
  anAllowanceRate,
  anApprovedTrip,
  aTripRequest,
  CANCEL_TRIP,
  CLAIM_ALLOWANCES,
  CLOSE_TRIP,
  EXTEND_TRIP,
  MARK_ADVANCE_PAID,
  NEW_TRIP,
  REOPEN_TRIP,
  REQUEST_TRIP,
  REQUEST_TRIP_CHANGE,
  RESUBMIT_TRIP,
  SAVE_ALLOWANCE_RATE,
  TRIP_CHANGE,
  UNDO_ADVANCE_PAYMENT,
  WAIVE_ADVANCE,
} from "@hr/testing/trips";
import { ANY_EMPLOYEE, ANY_HR, ANY_MANAGER_OR_HR, only, OWNER_MANAGER_AND_HR, withFinance } from "../answers.ts";

function onApprovedTrip(answers, document: string) {
  return {
    answers,
    document,
    arrange: async (company) => ({ id: await anApprovedTrip(company, { advance: 100_00 }) }),
  };
}

export const operations = {
  trips: { answers: ANY_EMPLOYEE, document: "{ trips { items { id } } }" },
  trip: onApprovedTrip(withFinance(OWNER_MANAGER_AND_HR), "query ($id: Id!) { trip(id: $id) { memberId } }"),
  tripStatement: onApprovedTrip(
    withFinance(OWNER_MANAGER_AND_HR),
    "query ($id: Id!) { tripStatement(tripId: $id) { spent } }",
  ),
  tripExpenses: onApprovedTrip(
    withFinance(OWNER_MANAGER_AND_HR),
    "query ($id: Id!) { tripExpenses(tripId: $id) { nextOffset } }",
  ),
  tripBudgets: { answers: withFinance(ANY_MANAGER_OR_HR), document: "{ tripBudgets { items { id } } }" },
  tripBudgetTotals: { answers: withFinance(ANY_MANAGER_OR_HR), document: "{ tripBudgetTotals { spent } }" },

  requestTrip: { answers: ANY_EMPLOYEE, document: REQUEST_TRIP, arrange: () => ({ input: NEW_TRIP }) },
  resubmitTrip: {
    answers: only("owner"),
    document: RESUBMIT_TRIP,
    async arrange({ employee, manager }) {
      const id = await aTripRequest(employee);
      await reject(manager, id);
      return { id, input: NEW_TRIP };
    },
  },
  requestTripChange: {
    answers: only("owner"),
    document: REQUEST_TRIP_CHANGE,
    arrange: async (company) => ({ id: await anApprovedTrip(company), input: TRIP_CHANGE }),
  },
  cancelTrip: {
    answers: OWNER_MANAGER_AND_HR,
    document: CANCEL_TRIP,
    arrange: async ({ employee }) => ({ id: await aTripRequest(employee) }),
  },
  extendTrip: onApprovedTrip(only("manager", "hr", "siteHr"), EXTEND_TRIP),
  closeTrip: onApprovedTrip(OWNER_MANAGER_AND_HR, CLOSE_TRIP),
  reopenTrip: {
    answers: only("manager", "hr", "siteHr"),
    document: REOPEN_TRIP,
    arrange: async (company) => ({ id: await aClosedTrip(company) }),
  },
  markAdvancePaid: onApprovedTrip(only("hr", "finance"), MARK_ADVANCE_PAID),
  waiveAdvance: onApprovedTrip(only("hr", "finance"), WAIVE_ADVANCE),
  undoAdvancePayment: {
    answers: only("hr", "finance"),
    document: UNDO_ADVANCE_PAYMENT,
    arrange: async (company) => ({ id: await aPaidAdvance(company, 100_00) }),
  },

  allowanceDays: onApprovedTrip(
    withFinance(OWNER_MANAGER_AND_HR),
    "query ($id: Id!) { allowanceDays(tripId: $id) { date } }",
  ),
  claimAllowances: onApprovedTrip(only("owner"), CLAIM_ALLOWANCES),
  allowanceRates: { answers: ANY_HR, document: "{ allowanceRates { items { id } } }" },
  saveAllowanceRate: {
    answers: only("hr"),
    document: SAVE_ALLOWANCE_RATE,
    arrange: async ({ hr }) => ({
      input: { id: await anAllowanceRate(hr), validFrom: "2027-01-01", home: 0, abroad: 0 },
    }),
  },
  deleteAllowanceRate: {
    answers: only("hr"),
    document: "mutation ($id: Id!) { deleteAllowanceRate(id: $id) }",
    arrange: async ({ hr }) => ({ id: await anAllowanceRate(hr) }),
  },
};
