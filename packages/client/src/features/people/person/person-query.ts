import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";

export const PERSON = graphql(`
  query Person($id: Id!) {
    person(id: $id) {
      id
      name
      legalName
      givenName
      surname
      codiceFiscale
      department
      email
      pendingEmail
      role
      employed
      managedSiteIds
      managedSites
      language
      status
      mailStatus
      managerId
      managerName
      successorId
      successorName
      isFallbackApprover
      profileId
      profileName
      payrollNumber
      badgeNumber
      hireDate
      leavingDate
      employments {
        hireDate
        leavingDate
      }
      teamSize
      erasedAt
    }
    terms(memberId: $id) {
      validFrom
      siteId
      siteName
      scheduleId
      scheduleName
      cycleStart
      contractId
      contractName
      exemptFromClocking
      keepsTimesheet
      pattern {
        morning
        afternoon
      }
    }
  }
`);

export type Person = ResultOf<typeof PERSON>["person"];
export type Terms = ResultOf<typeof PERSON>["terms"][number];
