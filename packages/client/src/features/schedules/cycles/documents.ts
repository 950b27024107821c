import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { RULE_PREVIEW } from "../../people/terms/rule-preview.tsx";
import { STORED_SHIFT } from "../shifts/documents.ts";

export const STORED_SCHEDULES = graphql(
  `
    query StoredSchedules {
      schedules {
        id
        name
        active
        isDefault
        versions {
          validFrom
          days
          worksHolidays
        }
      }
      shifts {
        ...StoredShift
      }
    }
  `,
  [STORED_SHIFT],
);

export type StoredSchedule = ResultOf<typeof STORED_SCHEDULES>["schedules"][number];

export const PREVIEW_SCHEDULE = graphql(
  `
    query PreviewSchedule($input: ScheduleInput!) {
      preview: previewSchedule(input: $input) {
        ...RulePreview
      }
    }
  `,
  [RULE_PREVIEW],
);

export const SAVE_SCHEDULE = graphql(`
  mutation SaveSchedule($input: ScheduleInput!) {
    saveSchedule(input: $input)
  }
`);

export const REMOVE_SCHEDULE_VERSION = graphql(`
  mutation RemoveScheduleVersion($id: Id!, $validFrom: Date!) {
    removeScheduleVersion(id: $id, validFrom: $validFrom)
  }
`);
