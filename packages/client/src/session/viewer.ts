import type { ZoneOffsets } from "@hr/rules/calendar/instants";
import type { ResultOf } from "gql.tada";
import { graphql } from "../api/graphql.ts";

export const VIEWER = graphql(`
  fragment Viewer on Viewer {
    email
    hasPassword
    mayCreateOrganisation
    expiresAt
    memberships {
      memberId
      organisationName
      role
    }
    formerMemberships {
      memberId
      organisationName
    }
    addressChanges {
      memberId
      organisationName
    }
    bySingleSignOn
    unmetRequirement {
      kind
      organisationName
    }
    workplace {
      member {
        id
        name
        role
        employed
        managedSiteIds
        language
      }
      organisation {
        id
        name
        country
        timeZone
        currency
        clocksPerDay
      }
      hasLeft
      logoId
      flags {
        areas
        mealVouchersEnabled
        smartWorkingEnabled
        keepsTimesheet
        worksShifts
        hasOwnShifts
        deliversPayslips
        getsDocuments
        seesRevenue
        leadsProjects
      }
      zone {
        offsetMinutes
        nextChange {
          at
          offsetMinutes
        }
      }
    }
  }
`);

export const SIGNED_IN = graphql(
  `
    fragment SignedIn on SignedIn {
      token
      viewer {
        ...Viewer
      }
    }
  `,
  [VIEWER],
);

export type Viewer = ResultOf<typeof VIEWER>;
export type SignedIn = ResultOf<typeof SIGNED_IN>;
export type Membership = Viewer["memberships"][number];
export type Workplace = NonNullable<Viewer["workplace"]>;

export function zoneOf({ zone: { offsetMinutes, nextChange } }: Pick<Workplace, "zone">): ZoneOffsets {
  return { offsetMinutes, nextChange: nextChange && { ...nextChange, at: new Date(nextChange.at) } };
}
