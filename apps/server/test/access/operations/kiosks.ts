import { randomUUID } from "node:crypto";
import {
  ADD_KIOSK,
  addKiosk,
  ISSUE_PIN,
  KIOSKS,
  PAIR_KIOSK,
  PRINT_BADGE,
  PRINT_SITE_BADGES,
  PUNCH_AT_KIOSK,
  REPLACE_BADGE,
  REVOKE_KIOSK,
  SYNC_KIOSK,
} from "@hr/testing/kiosks";
import { changePerson } from "@hr/testing/people";
import { START } from "../../fixtures.ts";
import { ANY_HR_OR_SITE_HR, ANYONE, only } from "../answers.ts";

const HR_OF_MILAN = only("hr", "siteHr");

const milan = ({ siteIds }) => ({ siteId: siteIds.Milan });
const owner = ({ employee }) => ({ memberId: employee.id });

export const operations = {
  kiosks: { answers: ANY_HR_OR_SITE_HR, document: KIOSKS, arrange: (company) => addKiosk(company) },
  addKiosk: { answers: HR_OF_MILAN, document: ADD_KIOSK, arrange: milan },
  revokeKiosk: { answers: HR_OF_MILAN, document: REVOKE_KIOSK, arrange: (company) => addKiosk(company) },
  printSiteBadges: { answers: HR_OF_MILAN, document: PRINT_SITE_BADGES, arrange: milan },
  kioskCredentials: {
    answers: HR_OF_MILAN,
    document: "query ($memberId: Id!) { kioskCredentials(memberId: $memberId) { pinIssuedAt } }",
    arrange: owner,
  },
  printBadge: { answers: HR_OF_MILAN, document: PRINT_BADGE, arrange: owner },
  replaceBadge: { answers: HR_OF_MILAN, document: REPLACE_BADGE, arrange: owner },
  issuePin: {
    answers: HR_OF_MILAN,
    document: ISSUE_PIN,
    async arrange(company) {
      await changePerson(company.hr, company.employee, { payrollNumber: "17" });
      return owner(company);
    },
  },
  pairKiosk: {
    // Whoever has the code gets the token, which names its organisation.
    answers: { ...ANYONE, outsider: "sees this company" },
    document: PAIR_KIOSK,
    arrange: async (company) => ({ ...(await addKiosk(company)), pairingId: randomUUID() }),
  },
  syncKiosk: { answers: only("kiosk"), document: SYNC_KIOSK },
  punchAtKiosk: {
    answers: only("kiosk"),
    document: PUNCH_AT_KIOSK,
    arrange: ({ employee }) => ({ write: employee.newWrite(), kind: "in", at: START, sentAt: START }),
  },
};
