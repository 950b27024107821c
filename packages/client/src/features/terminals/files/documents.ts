import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";

export const WAITING_PUNCHES = graphql(`
  query WaitingPunches($month: Month, $page: PageInput) {
    page: waitingPunches(month: $month, page: $page) {
      items {
        codeKind
        code
        memberId
        name
        reason
        start
        end
        count
        taps {
          time
          pressed
        }
      }
      nextOffset
    }
  }
`);

export const PREVIEW_PUNCH_FILE = graphql(`
  mutation PreviewPunchFile($uploadId: Id!, $layoutId: String, $from: Date) {
    preview: previewPunchFile(uploadId: $uploadId, layoutId: $layoutId, from: $from) {
      layoutId
      examples {
        separator
        columns
      }
      newCount
      knownCount
      start
      end
      peopleCount
      unknownCount
      unknownCodes
      unreadableCount
      unreadable {
        line
        text
        code
        values
      }
      punches {
        code
        name
        date
        time
        pressed
      }
    }
  }
`);

export type WaitingPunches = ResultOf<typeof WAITING_PUNCHES>["page"]["items"][number];
export type PunchFilePreview = ResultOf<typeof PREVIEW_PUNCH_FILE>["preview"];
