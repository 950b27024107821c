import { changeProject } from "@hr/testing/projects";
import {
  aBillingRate,
  aCostRate,
  apolloForGlobex,
  DELETE_BILLING_RATE,
  DELETE_COST_RATE,
  SAVE_BILLING_RATE,
  SAVE_COST_RATE,
} from "@hr/testing/rates";
import { aBilledTaxi } from "@hr/testing/recharge";
import { ANY_EMPLOYEE, ANY_HR_OR_FINANCE, only, withFinance } from "../answers.ts";

const OUR_HR_AND_FINANCE = only("hr", "finance");
const CORRECTION = { perHour: 80_00, validFrom: "2027-01-01" };

async function billingRate({ hr, employee }) {
  const rate = { projectId: (await apolloForGlobex(hr)).projectId, memberId: employee.id };
  const id = await aBillingRate(hr, rate);
  return { id, input: { id, ...rate, ...CORRECTION } };
}

async function costRate({ hr, employee }) {
  const id = await aCostRate(hr, { memberId: employee.id });
  return { id, input: { id, memberId: employee.id, ...CORRECTION } };
}

async function ledByOwner(company) {
  const { projectId } = await apolloForGlobex(company.hr);
  await changeProject(company.hr, projectId, { leadId: company.employee.id });
  return { id: projectId };
}

export const operations = {
  billingRates: { answers: ANY_HR_OR_FINANCE, document: "{ billingRates { items { id } } }", arrange: billingRate },
  saveBillingRate: { answers: OUR_HR_AND_FINANCE, document: SAVE_BILLING_RATE, arrange: billingRate },
  deleteBillingRate: { answers: OUR_HR_AND_FINANCE, document: DELETE_BILLING_RATE, arrange: billingRate },
  costRates: { answers: ANY_HR_OR_FINANCE, document: "{ costRates { items { id } } }", arrange: costRate },
  saveCostRate: { answers: OUR_HR_AND_FINANCE, document: SAVE_COST_RATE, arrange: costRate },
  deleteCostRate: { answers: OUR_HR_AND_FINANCE, document: DELETE_COST_RATE, arrange: costRate },
  draftStatementHours: {
    answers: OUR_HR_AND_FINANCE,
    document: "query ($scope: RechargeScope!) { draftStatementHours(scope: $scope) { items { rate } } }",
    arrange: ({ hr }) => apolloForGlobex(hr),
  },
  billedStatementHours: {
    answers: OUR_HR_AND_FINANCE,
    document: "query ($id: Id!) { billedStatementHours(id: $id) { items { rate } } }",
    arrange: aBilledTaxi,
  },
  followedProjects: {
    answers: withFinance(ANY_EMPLOYEE),
    document: "{ followedProjects { items { id } } }",
    arrange: ledByOwner,
  },
  projectSpend: {
    answers: only("owner", "hr", "finance"),
    document: "query ($id: Id!) { projectSpend(id: $id) { id } }",
    arrange: ledByOwner,
  },
};
