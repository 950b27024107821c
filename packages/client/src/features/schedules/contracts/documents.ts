import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { RULE_PREVIEW } from "../../people/terms/rule-preview.tsx";

export const STORED_CONTRACTS = graphql(`
  query StoredContracts {
    contracts {
      id
      name
      active
      isDefault
      versions {
        validFrom
        rules {
          edgeMinutes
          graceMinutes
          lunchMinutes
          creditsPunchedTrips
          creditsSmartWorking
          lateSmartWorkingNeedsApproval
          fullTimeWeekMinutes
          fullTimeDayMinutes
          countedBy
          extraTime
          bands {
            time
            days
            clock {
              start
              end
            }
            afterMinutes
            within
            itemKey
          }
          premiumsOnExtraTime
          smartWorkingOnDaysOff
          dailyRestMinutes
          weeklyRestMinutes
          averageWeekMinutes
          averagedWeeks
          yearlyOvertimeMinutes
          leavePartMonth
          sixDayLeaveWeek
          allowances {
            categoryId
            allowance
          }
        }
      }
    }
    items: payItems {
      key
      item
      code
      name {
        en
        it
      }
    }
    categories: absenceCategories(includeArchived: true) {
      id
      name
      payCode
      unit
      deducts
      active
      policy {
        accrual
        allowance
      }
    }
  }
`);

export type StoredContract = ResultOf<typeof STORED_CONTRACTS>["contracts"][number];
export type LeaveCategory = ResultOf<typeof STORED_CONTRACTS>["categories"][number];

export const PREVIEW_CONTRACT = graphql(
  `
    query PreviewContract($input: ContractInput!) {
      preview: previewContract(input: $input) {
        ...RulePreview
      }
    }
  `,
  [RULE_PREVIEW],
);

export const SAVE_CONTRACT = graphql(`
  mutation SaveContract($input: ContractInput!) {
    saveContract(input: $input)
  }
`);

export const REMOVE_CONTRACT_VERSION = graphql(`
  mutation RemoveContractVersion($id: Id!, $validFrom: Date!) {
    removeContractVersion(id: $id, validFrom: $validFrom)
  }
`);
