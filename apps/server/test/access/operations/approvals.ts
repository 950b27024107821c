import {
  aDelegation,
  DECIDE,
  END_DELEGATION,
  NAME_DELEGATE,
  REASSIGN_STEP,
  ROUTE_PREVIEW,
  SAVE_WORKFLOW,
  SET_FALLBACK,
  stepOf,
  WITHDRAW_REQUEST,
} from "@hr/testing/approvals";
import { invite } from "@hr/testing/people";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { ANY_EMPLOYEE, ANY_HR, ANY_MANAGER_OR_HR, only, OWNER_MANAGER_AND_HR } from "../answers.ts";

const WORKFLOW = { subject: "leave", scope: "organisation", steps: [{ kind: "hr" }] };

async function aWaitingRequest({ employee }) {
  return { subjectId: await aSubmittedWeek(employee) };
}

async function aWaitingStep({ employee, manager }) {
  return stepOf(manager, await aSubmittedWeek(employee));
}

export const operations = {
  inbox: { answers: ANY_EMPLOYEE, document: "{ inbox { items { requesterId } } }", arrange: aWaitingRequest },
  inboxCounts: { answers: ANY_EMPLOYEE, document: "{ inboxCounts { count } }" },
  approvalHistory: {
    // To another organisation the record was never submitted, so its history is empty.
    answers: { ...OWNER_MANAGER_AND_HR, outsider: true },
    document: "query ($subjectId: Id!) { approvalHistory(subjectId: $subjectId) { rounds { requesterId } } }",
    arrange: aWaitingRequest,
  },
  decide: {
    answers: only("manager", "hr", "siteHr"),
    document: DECIDE,
    arrange: async (company) => ({ stepId: await aWaitingStep(company), decision: "approved" }),
  },
  reassignStep: {
    answers: only("hr", "siteHr"),
    document: REASSIGN_STEP,
    arrange: async (company) => ({ stepId: await aWaitingStep(company), approverId: company.otherManager.id }),
  },
  withdrawRequest: { answers: only("owner"), document: WITHDRAW_REQUEST, arrange: aWaitingRequest },
  workflows: { answers: ANY_MANAGER_OR_HR, document: "{ workflows { subject } }" },
  saveWorkflow: { answers: ANY_HR, document: SAVE_WORKFLOW, arrange: () => ({ input: WORKFLOW }) },
  routePreview: {
    answers: only("manager", "hr", "siteHr"),
    document: ROUTE_PREVIEW,
    arrange: ({ employee }) => ({ draft: { ...WORKFLOW, scope: "team" }, requesterId: employee.id }),
  },
  fallbackApprover: { answers: ANY_HR, document: "{ fallbackApprover { id } }" },
  setFallbackApprover: { answers: ANY_HR, document: SET_FALLBACK },
  delegations: { answers: ANY_EMPLOYEE, document: "{ delegations { id } }" },
  nameDelegate: {
    answers: { ...ANY_EMPLOYEE, outsider: "CANNOT_APPROVE" },
    document: NAME_DELEGATE,
    arrange: async ({ hr }) => ({ input: { delegateId: await invite(hr), start: "2027-03-01", end: "2027-03-05" } }),
  },
  endDelegation: {
    answers: only("manager"),
    document: END_DELEGATION,
    arrange: async ({ manager, colleague }) => ({ id: await aDelegation(manager, colleague) }),
  },
};
