import {
  aCharge,
  CARD_DINNER,
  cardStatements,
  CONFIRM_MATCH,
  DELETE_CARD_STATEMENT,
  DISMISS_OFFER,
  MARK_PRIVATE,
  REOPEN_CHARGE,
  SAVE_CARD,
  SET_ASIDE,
  UNDO_MATCH,
} from "@hr/testing/cards";
import { anExpense } from "@hr/testing/expenses";
import { importOperation } from "@hr/testing/imports";
import { ANY_EMPLOYEE, ANY_HR_OR_FINANCE, only } from "../answers.ts";

const OUR_PAYERS = only("hr", "finance");
const HOLDER_AND_PAYERS = only("owner", "hr", "finance");

async function anOpenCharge(company) {
  return { chargeId: await aCharge(company) };
}

async function anOffer(company) {
  const { id } = await anExpense(company.employee, { ...CARD_DINNER, merchant: "Osteria Verde" });
  return { expenseId: id, chargeId: await aCharge(company) };
}

async function aStatement(company) {
  await anOffer(company);
  return (await cardStatements(company.hr, "id"))[0];
}

export const operations = {
  companyCards: { answers: ANY_HR_OR_FINANCE, document: "{ companyCards { items { id } } }", arrange: anOpenCharge },
  saveCompanyCard: {
    answers: OUR_PAYERS,
    document: SAVE_CARD,
    arrange: ({ employee }) => ({ input: { memberId: employee.id, lastFour: "0001" } }),
  },
  importCardStatement: {
    answers: ANY_HR_OR_FINANCE,
    ...importOperation("importCardStatement", "Date,Merchant,Amount\n2026-11-03,Da Gino,49.00"),
  },
  cardStatements: { answers: ANY_HR_OR_FINANCE, document: "{ cardStatements { items { id } } }", arrange: aStatement },
  cardStatement: {
    answers: OUR_PAYERS,
    document: "query ($id: Id!) { cardStatement(id: $id) { id } }",
    arrange: aStatement,
  },
  chargesOfStatement: {
    answers: OUR_PAYERS,
    document: "query ($id: Id!) { chargesOfStatement(id: $id) { items { id } } }",
    arrange: aStatement,
  },
  deleteCardStatement: { answers: OUR_PAYERS, document: DELETE_CARD_STATEMENT, arrange: aStatement },
  chargesToCheck: { answers: ANY_HR_OR_FINANCE, document: "{ chargesToCheck { items { id } } }", arrange: anOffer },
  myCharges: { answers: ANY_EMPLOYEE, document: "{ myCharges { items { id } } }", arrange: anOpenCharge },
  cardCharge: {
    answers: HOLDER_AND_PAYERS,
    document: "query ($chargeId: Id!) { cardCharge(id: $chargeId) { id } }",
    arrange: anOffer,
  },
  confirmMatch: { answers: HOLDER_AND_PAYERS, document: CONFIRM_MATCH, arrange: anOffer },
  dismissOffer: { answers: HOLDER_AND_PAYERS, document: DISMISS_OFFER, arrange: anOffer },
  undoMatch: {
    answers: HOLDER_AND_PAYERS,
    document: UNDO_MATCH,
    arrange: async (company) => ({ chargeId: await company.hr.send(CONFIRM_MATCH, await anOffer(company)) }),
  },
  markChargePrivate: { answers: HOLDER_AND_PAYERS, document: MARK_PRIVATE, arrange: anOpenCharge },
  setChargeAside: { answers: OUR_PAYERS, document: SET_ASIDE, arrange: anOpenCharge },
  reopenCharge: {
    answers: HOLDER_AND_PAYERS,
    document: REOPEN_CHARGE,
    arrange: async (company) => ({ chargeId: await company.hr.send(MARK_PRIVATE, await anOpenCharge(company)) }),
  },
};
