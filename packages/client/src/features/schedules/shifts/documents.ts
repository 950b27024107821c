import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { RULE_PREVIEW } from "../../people/terms/rule-preview.tsx";

export const STORED_SHIFT = graphql(`
  fragment StoredShift on Shift {
    id
    name
    label
    colour
    active
    versions {
      validFrom
      hours {
        morning
        afternoon
        intervals {
          start
          end
        }
        entryWindow {
          start
          end
        }
        graceMinutes
        roundingMinutes
        paidBreakMinutes
        clocksPerDay
      }
    }
  }
`);

export type StoredShift = ResultOf<typeof STORED_SHIFT>;

export const STORED_SHIFTS = graphql(
  `
    query StoredShifts {
      shifts {
        ...StoredShift
      }
    }
  `,
  [STORED_SHIFT],
);

export const PREVIEW_SHIFT = graphql(
  `
    query PreviewShift($input: ShiftInput!) {
      preview: previewShift(input: $input) {
        ...RulePreview
      }
    }
  `,
  [RULE_PREVIEW],
);

export const SAVE_SHIFT = graphql(`
  mutation SaveShift($input: ShiftInput!) {
    saveShift(input: $input)
  }
`);

export const REMOVE_SHIFT_VERSION = graphql(`
  mutation RemoveShiftVersion($id: Id!, $validFrom: Date!) {
    removeShiftVersion(id: $id, validFrom: $validFrom)
  }
`);
